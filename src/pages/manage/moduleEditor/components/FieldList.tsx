import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { Field } from '../../../../api/generatedApi';
import { AppText } from '../../../../components/AppText';
import { Banner } from '../../../../components/Banner';
import { SectionTitle } from '../../../../components/Header';
import { MAX_FIELD_COUNT } from '../../../../domain/moduleForm';
import { playPressHaptic } from '../../../../services/haptics';
import { SPACING } from '../../../../theme/tokens';
import { AddButton } from '../../components/AddButton';
import { FieldRow } from './FieldRow';

interface FieldListProps {
  fields: Field[];
  /** In the order of `fields`. */
  errors: (string | undefined)[];
  /** Scrolls when a field is dragged to its edge. */
  scrollRef: AnimatedRef<KeyboardAwareScrollViewRef>;
  onReorder(fields: Field[]): void;
  /** Called without `field` to add one. */
  onEdit(field?: Field): void;
}

export function FieldList({
  fields,
  errors,
  scrollRef,
  onReorder,
  onEdit,
}: FieldListProps): ReactNode {
  function moveField(field: Field, toIndex: number): void {
    const otherFields = fields.filter(({ id }) => id !== field.id);
    onReorder([...otherFields.slice(0, toIndex), field, ...otherFields.slice(toIndex)]);
    AccessibilityInfo.announceForAccessibility(
      `${field.label} is now ${toIndex + 1} of ${fields.length}`,
    );
  }

  return (
    <>
      <SectionTitle title={fields.length > 1 ? 'Fields · drag to reorder' : 'Fields'} />
      {fields.length === 0 ? (
        <AppText variant="detail" tone="secondary" style={{ paddingHorizontal: 4 }}>
          Every report already has its site, time, author and reference. Add what else you need to
          know.
        </AppText>
      ) : (
        <Sortable.Grid
          customHandle
          data={fields}
          rowGap={SPACING.small}
          scrollableRef={scrollRef}
          overDrag="vertical"
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          activeItemScale={1.03}
          activeItemShadowOpacity={0.12}
          inactiveItemOpacity={1}
          renderItem={({ item: field, index }) => (
            <FieldRow
              field={field}
              error={errors[index]}
              isFirst={index === 0}
              isLast={index === fields.length - 1}
              onPress={() => onEdit(field)}
              onMove={(offset) => moveField(field, index + offset)}
            />
          )}
          onDragStart={playPressHaptic}
          onDragEnd={({ data }) => onReorder(data)}
        />
      )}
      {fields.length < MAX_FIELD_COUNT ? (
        <AddButton label="Add field" onPress={() => onEdit()} />
      ) : (
        <Banner tone="gray" message={`A module holds at most ${MAX_FIELD_COUNT} fields`} />
      )}
    </>
  );
}

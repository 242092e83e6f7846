import HamburgerMenu from 'iconsax-react-nativejs/dist/cjs/HamburgerMenu';
import type { ReactNode } from 'react';
import Animated, { interpolateColor, useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';
import type { Field } from '../../../../api/generatedApi';
import { AppText } from '../../../../components/AppText';
import { FieldError } from '../../../../components/FormField';
import { Icon } from '../../../../components/Icon';
import { IconWell } from '../../../../components/IconWell';
import { Column } from '../../../../components/Layout';
import { Touchable } from '../../../../components/Touchable';
import { describeRange } from '../../../../domain/numbers';
import { formatCount, joinParts } from '../../../../domain/text';
import { getDecimalSeparator } from '../../../../services/deviceLocale';
import { RADIUS, SIZE, SPACING } from '../../../../theme/tokens';
import { defineStyles, useTheme } from '../../../../theme/useTheme';
import { FIELD_KINDS } from '../fieldKinds';

const DRAG_ROTATION_DEGREES = -1;
const MOVE_UP = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN = { name: 'moveDown', label: 'Move down' };

interface FieldRowProps {
  field: Field;
  error: string | undefined;
  isFirst: boolean;
  isLast: boolean;
  onPress(): void;
  /** The screen reader's alternative to dragging. */
  onMove(offset: -1 | 1): void;
}

function describeField(field: Field): string {
  return joinParts(
    FIELD_KINDS[field.kind].name,
    field.options && formatCount(field.options.length, 'option'),
    describeRange(field, getDecimalSeparator()),
    field.required && 'Required',
  );
}

export function FieldRow({
  field,
  error,
  isFirst,
  isLast,
  onPress,
  onMove,
}: FieldRowProps): ReactNode {
  const styles = useStyles();
  const { surface, accent } = useTheme().colors;
  const { activationAnimationProgress: dragProgress } = useItemContext();
  const dragStyle = useAnimatedStyle(() => ({
    borderColor: interpolateColor(dragProgress.value, [0, 1], [surface, accent]),
    transform: [{ rotate: `${dragProgress.value * DRAG_ROTATION_DEGREES}deg` }],
  }));
  return (
    <Animated.View style={[styles.card, dragStyle]}>
      <Touchable
        accessibilityActions={[...(isFirst ? [] : [MOVE_UP]), ...(isLast ? [] : [MOVE_DOWN])]}
        style={styles.content}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === MOVE_UP.name ? -1 : 1)
        }
        onPress={onPress}
      >
        <IconWell icon={FIELD_KINDS[field.kind].icon} size={40} />
        <Column isFlexible gap={1}>
          <AppText variant="bodyStrong">{field.label}</AppText>
          <AppText variant="caption" tone="secondary">
            {describeField(field)}
          </AppText>
          <FieldError message={error} />
        </Column>
      </Touchable>
      <Sortable.Handle style={styles.handle}>
        <Icon icon={HamburgerMenu} tone="secondary" />
      </Sortable.Handle>
    </Animated.View>
  );
}

const useStyles = defineStyles(({ colors, cardShadow }) => ({
  card: {
    flexDirection: 'row',
    borderWidth: SIZE.controlBorder,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingLeft: SPACING.gap,
    paddingVertical: 10,
  },
  handle: { width: SIZE.control, alignItems: 'center', justifyContent: 'center' },
}));

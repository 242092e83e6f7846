import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { SPACING } from '../../theme/tokens';
import { Card } from '../Card';
import { ScreenScrollView } from '../Screen';
import { FieldInput } from './FieldInput';
import { ReferenceInput } from './ReferenceInput';
import type { ReportFormController } from './useReportForm';

interface ReportFormProps {
  controller: ReportFormController;
  banner?: ReactNode;
}

/** The body of the screens that create, edit and preview a report. */
export function ReportForm({ controller, banner }: ReportFormProps): ReactNode {
  const { form, fields, firstError } = controller;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const invalidFieldRef = useRef<View>(null);

  useEffect(() => {
    if (firstError?.fieldId && contentRef.current) {
      invalidFieldRef.current?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: top - SPACING.card }),
      );
    } else if (firstError) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [firstError]);

  return (
    <ScreenScrollView ref={scrollRef}>
      <View ref={contentRef} collapsable={false} style={{ gap: SPACING.gap }}>
        {banner}
        <Card>
          <ReferenceInput form={form} />
        </Card>
        {fields.length > 0 && (
          <Card style={{ gap: SPACING.card }}>
            {fields.map((field) => (
              <View
                key={field.id}
                ref={field.id === firstError?.fieldId ? invalidFieldRef : undefined}
                collapsable={false}
              >
                <FieldInput field={field} controller={controller} />
              </View>
            ))}
          </Card>
        )}
      </View>
    </ScreenScrollView>
  );
}

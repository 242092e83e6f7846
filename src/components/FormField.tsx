import InfoCircle from 'iconsax-react-nativejs/dist/cjs/InfoCircle';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { defineStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row gap={6}>
      <Icon icon={InfoCircle} tone="red" size={16} isBold />
      <AppText role="alert" variant="label" tone="red">
        {message}
      </AppText>
    </Row>
  );
}

export interface FormFieldProps {
  label: string;
  /** Shown opposite the label, such as "Required". */
  hint?: string;
  error?: string;
}

/** The label above a control and the error below it. */
export function FormField({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FormFieldProps>): ReactNode {
  return (
    <View style={{ gap: 6 }}>
      <Row style={{ flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 }}>
        <AppText variant="label">{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="caption" tone="secondary">
            {hint}
          </AppText>
        )}
      </Row>
      {children}
      <FieldError message={error} />
    </View>
  );
}

/** The outlined box that inputs, pickers and option buttons share. */
export const useControlStyles = defineStyles(({ colors, tones }) => ({
  control: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.card,
    borderRadius: RADIUS.input,
    borderWidth: SIZE.controlBorder,
    borderColor: colors.controlBorder,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  selected: { borderColor: colors.accent, backgroundColor: tones.orange.fill },
  invalid: { borderColor: tones.red.text },
}));

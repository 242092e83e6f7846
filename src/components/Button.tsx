import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { OVERLAY_COLORS } from '../theme/themes';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant =
  'accent' | 'neutral' | 'secondary' | 'tinted' | 'destructive' | 'surface' | 'plain' | 'overlay';

export function useButtonColors(variant: ButtonVariant): { fill: string; text: string } {
  const { colors, tones } = useTheme();
  const colorsByVariant = {
    accent: { fill: colors.accent, text: colors.onAccent },
    neutral: { fill: colors.neutral, text: colors.onNeutral },
    secondary: { fill: tones.gray.fill, text: colors.text },
    tinted: tones.orange,
    destructive: tones.red,
    surface: { fill: colors.surface, text: colors.text },
    plain: { fill: 'transparent', text: colors.text },
    overlay: { fill: OVERLAY_COLORS.controlOnCamera, text: OVERLAY_COLORS.text },
  };
  return colorsByVariant[variant];
}

export interface ButtonProps {
  label: string;
  variant?: ButtonVariant;
  icon?: IconComponent;
  isIconBold?: boolean;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  variant = 'accent',
  icon,
  isIconBold,
  isCompact,
  isBusy,
  isDisabled,
  style,
  onPress,
}: ButtonProps): ReactNode {
  const { fill, text } = useButtonColors(variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isBusy && styles.busy,
        { backgroundColor: fill },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={text} />}
      {icon && !isBusy && <Icon icon={icon} color={text} size={20} isBold={isIconBold} />}
      <AppText variant={isCompact ? 'label' : 'bodyStrong'} color={text} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: SIZE.touchTarget, paddingHorizontal: 14, borderRadius: RADIUS.input },
  busy: { opacity: 1 },
});

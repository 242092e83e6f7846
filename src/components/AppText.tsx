import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Theme, ToneName } from '../theme/themes';
import { TYPOGRAPHY } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export type TextTone = ToneName | 'primary' | 'secondary';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  tone?: TextTone;
  /** For text on a colored surface. It overrides `tone`. */
  color?: string;
  isCentered?: boolean;
}

export function getTextColor({ colors, tones }: Theme, tone: TextTone): string {
  if (tone === 'primary') {
    return colors.text;
  }
  return tone === 'secondary' ? colors.secondaryText : tones[tone].text;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  color,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const theme = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { flexShrink: 1, maxWidth: '100%', color: color ?? getTextColor(theme, tone) },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

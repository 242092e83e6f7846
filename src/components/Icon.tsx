import type { Icon as IconComponent } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { getTextColor, type TextTone } from './AppText';

export type { IconComponent };

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: TextTone;
  /** For an icon on a colored surface. It overrides `tone`. */
  color?: string;
  isBold?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 22,
  tone = 'primary',
  color,
  isBold,
}: IconProps): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={color ?? getTextColor(theme, tone)}
        variant={isBold ? 'Bold' : 'Linear'}
      />
    </View>
  );
}

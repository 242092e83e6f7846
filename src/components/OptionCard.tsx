import type { ReactNode } from 'react';
import type { ToneName } from '../theme/themes';
import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { useControlStyles } from './FormField';
import { Icon, type IconComponent } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface OptionCardProps {
  label: string;
  description: string;
  icon: IconComponent;
  tone: ToneName;
  isSelected: boolean;
  onPress(): void;
}

/** A radio button with a sentence that explains the choice. */
export function OptionCard({
  label,
  description,
  icon,
  tone,
  isSelected,
  onPress,
}: OptionCardProps): ReactNode {
  const controlStyles = useControlStyles();
  const { text, fill } = useTheme().tones[tone];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[
        controlStyles.control,
        { paddingVertical: SPACING.gap },
        isSelected && { borderColor: text, backgroundColor: fill },
      ]}
      onPress={onPress}
    >
      <Icon icon={icon} tone={isSelected ? tone : 'secondary'} size={24} isBold={isSelected} />
      <Column isFlexible>
        <AppText variant="bodyStrong" tone={isSelected ? tone : 'primary'}>
          {label}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {description}
        </AppText>
      </Column>
    </Touchable>
  );
}

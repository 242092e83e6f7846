import type { ReactNode } from 'react';
import type { ReportStatus } from '../../../api/generatedApi';
import { AppText } from '../../../components/AppText';
import { useControlStyles } from '../../../components/FormField';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { STATUS_BADGES } from '../../../components/StatusBadge';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { ACTION_BY_TARGET_STATUS } from '../statusActions';

interface StatusOptionProps {
  status: ReportStatus;
  isSelected: boolean;
  onPress(): void;
}

export function StatusOption({ status, isSelected, onPress }: StatusOptionProps): ReactNode {
  const controlStyles = useControlStyles();
  const { label, tone } = STATUS_BADGES[status];
  const { icon, description } = ACTION_BY_TARGET_STATUS[status];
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

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ToneName } from '../theme/themes';
import { RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Layout';

export interface BadgeProps {
  label: string;
  tone: ToneName;
  icon?: IconComponent;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  return (
    <Row gap={5} style={[styles.badge, { backgroundColor: useTheme().tones[tone].fill }]}>
      {icon && <Icon icon={icon} tone={tone} size={14} isBold />}
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS.pill },
});

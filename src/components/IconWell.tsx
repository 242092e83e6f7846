import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { ToneName } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconComponent } from './Icon';

interface IconWellProps {
  icon: IconComponent;
  tone?: ToneName;
  size?: number;
}

export function getWellShape(size: number): ViewStyle {
  return { width: size, height: size, borderRadius: size * 0.32 };
}

export function IconWell({ icon, tone = 'gray', size = 48 }: IconWellProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <View style={[styles.well, getWellShape(size), { backgroundColor }]}>
      <Icon icon={icon} tone={tone} size={Math.round(size * 0.54)} isBold />
    </View>
  );
}

const styles = StyleSheet.create({ well: { alignItems: 'center', justifyContent: 'center' } });

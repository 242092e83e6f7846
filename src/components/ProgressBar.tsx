import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. Text beside the bar states the same figure for screen readers. */
  fraction: number;
  color?: string;
}

export function ProgressBar({ fraction, color }: ProgressBarProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: tones.gray.fill }]}>
      <View
        style={[
          styles.bar,
          { width: `${fraction * 100}%`, backgroundColor: color ?? colors.accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADIUS.pill } });

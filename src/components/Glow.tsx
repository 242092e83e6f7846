import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

export function Glow(): ReactNode {
  const { colors, glowOpacity } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="100%" cy="0%" fx="100%" fy="0%" r="100%">
            <Stop offset={0} stopColor={colors.glow} stopOpacity={glowOpacity} />
            <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: '90%',
    height: 260,
    pointerEvents: 'none',
  },
});

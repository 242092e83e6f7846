import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { OVERLAY_COLORS } from '../theme/themes';
import { RADIUS, SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: 140 };

interface ToggleProps {
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, isDisabled, onChange }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      style={styles.target}
      onPress={() => onChange(!isOn)}
    >
      <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.toggleOff }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: OVERLAY_COLORS.text },
});

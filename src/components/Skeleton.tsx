import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE_DURATION_MS = 800;

/** Pulses its children, and reads as one "Loading" element. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: SPACING.gap }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
}

export function SkeletonBlock({ width, height }: SkeletonBlockProps): ReactNode {
  return (
    <View style={{ width, height, borderRadius: 18, backgroundColor: useTheme().colors.border }} />
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <SkeletonBlock width={52} height={52} />
            <Column isFlexible gap={SPACING.small}>
              <SkeletonBlock width="55%" height={16} />
              <SkeletonBlock width="80%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

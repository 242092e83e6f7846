import { use, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { playPressHaptic } from '../services/haptics';
import { SheetContext } from './SheetContext';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;
const SPRING = { duration: 160, dampingRatio: 0.8 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress(): void;
}

/** The base of every control: a spring scale and a light haptic. Reanimated honors reduced motion. */
export function Touchable({
  style,
  onPress,
  disabled,
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  const sheetRef = use(SheetContext);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    // A closing sheet stays on screen briefly, and a second press would repeat its action.
    const isSheetClosing = sheetRef?.current === null;
    if (!isSheetClosing) {
      playPressHaptic();
      onPress();
    }
  }

  return (
    <AnimatedPressable
      {...props}
      role={role}
      disabled={disabled}
      style={[disabled && { opacity: 0.45 }, style, scaleStyle]}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      onPress={handlePress}
    />
  );
}

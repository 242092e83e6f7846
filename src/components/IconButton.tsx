import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SIZE } from '../theme/tokens';
import { useButtonColors, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Omit<ButtonProps, 'isCompact'> {
  icon: IconComponent;
  /** Matches the height and corners of an input beside it. */
  isSquare?: boolean;
}

export function IconButton({
  label,
  icon,
  variant = 'surface',
  isSquare,
  isIconBold,
  isBusy,
  isDisabled,
  style,
  onPress,
}: IconButtonProps): ReactNode {
  const { fill, text } = useButtonColors(variant);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isBusy}
      style={[styles.button, isSquare && styles.square, { backgroundColor: fill }, style]}
      onPress={onPress}
    >
      {isBusy ? (
        <ActivityIndicator color={text} />
      ) : (
        <Icon icon={icon} color={text} size={isSquare ? 26 : 22} isBold={isIconBold} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { width: SIZE.control, height: SIZE.control, borderRadius: RADIUS.input },
});

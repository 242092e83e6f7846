import type { ReactNode } from 'react';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { defineStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { ModuleIcon } from './ModuleIcon';
import { Touchable } from './Touchable';

interface ModuleButtonProps {
  name: string;
  iconKey: string;
  /** For a button on a surface of its own color. */
  isOutlined?: boolean;
  onPress(): void;
}

/** A compact module or template, for a `Grid`. */
export function ModuleButton({ name, iconKey, isOutlined, onPress }: ModuleButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, isOutlined && styles.outlined]} onPress={onPress}>
      <ModuleIcon iconKey={iconKey} size={40} />
      <AppText variant="label">{name}</AppText>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  button: {
    flexGrow: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    padding: 9,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  outlined: { borderWidth: SIZE.controlBorder, borderColor: colors.controlBorder },
}));

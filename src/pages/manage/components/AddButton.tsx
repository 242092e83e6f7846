import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../../components/Button';
import { SIZE } from '../../../theme/tokens';
import { defineStyles } from '../../../theme/useTheme';

/** The dashed outline of the item that a press adds. */
export function AddButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return <Button {...props} variant="plain" icon={Add} style={useStyles().button} />;
}

const useStyles = defineStyles(({ colors }) => ({
  button: {
    borderWidth: SIZE.controlBorder,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
}));

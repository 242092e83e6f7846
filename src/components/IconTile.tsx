import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { useControlStyles } from './FormField';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface IconTileProps {
  label: string;
  icon: IconComponent;
  /** Makes the tile one option of a radio group. */
  isSelected?: boolean;
  isInvalid?: boolean;
  onPress(): void;
}

export function IconTile({
  label,
  icon,
  isSelected,
  isInvalid,
  onPress,
}: IconTileProps): ReactNode {
  const controlStyles = useControlStyles();
  const tone = isSelected ? 'orange' : 'primary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[
        controlStyles.control,
        styles.tile,
        isSelected && controlStyles.selected,
        isInvalid && controlStyles.invalid,
      ]}
      onPress={onPress}
    >
      <Icon icon={icon} tone={tone} size={24} />
      <AppText variant="badge" tone={tone} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 73,
    minHeight: 73,
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 4,
  },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Grid } from '../../../../components/Grid';
import { MODULE_ICONS, ModuleIcon } from '../../../../components/ModuleIcon';
import { Sheet } from '../../../../components/Sheet';
import { Touchable } from '../../../../components/Touchable';
import { RADIUS, SIZE, SPACING } from '../../../../theme/tokens';
import { defineStyles } from '../../../../theme/useTheme';

interface IconPickerSheetProps {
  iconKey: string;
  onSelect(iconKey: string): void;
  onClose(): void;
}

export function IconPickerSheet({ iconKey, onSelect, onClose }: IconPickerSheetProps): ReactNode {
  const styles = useStyles();
  return (
    <Sheet title="Choose an icon" onClose={onClose}>
      <View role="radiogroup" aria-label="Icon">
        <Grid columnCount={4} gap={2}>
          {MODULE_ICONS.map(({ key, name }) => (
            <Touchable
              key={key}
              role="radio"
              aria-checked={key === iconKey}
              style={[styles.option, key === iconKey && styles.selected]}
              onPress={() => onSelect(key)}
            >
              <ModuleIcon iconKey={key} size={52} />
              <AppText variant="badge" tone={key === iconKey ? 'orange' : 'secondary'} isCentered>
                {name}
              </AppText>
            </Touchable>
          ))}
        </Grid>
      </View>
    </Sheet>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: SPACING.small,
    borderWidth: SIZE.controlBorder,
    borderRadius: RADIUS.button,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}));

import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { defineStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { useControlStyles } from './FormField';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionButtonsProps<Value> {
  label: string;
  options: Option<Value>[];
  selectedValues: Value[];
  allowsMultiple?: boolean;
  isInvalid?: boolean;
  onPress(value: Value): void;
}

/** Large buttons that share a row, and wrap when their labels need the room. */
export function OptionButtons<Value>({
  label,
  options,
  selectedValues,
  allowsMultiple,
  isInvalid,
  onPress,
}: OptionButtonsProps<Value>): ReactNode {
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const minWidth = `${84 / Math.min(options.length, 4)}%` as const;
  return (
    <View role={allowsMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = selectedValues.includes(option.value);
        return (
          <Touchable
            key={String(option.value)}
            role={allowsMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            style={[
              controlStyles.control,
              styles.option,
              { minWidth },
              isSelected && controlStyles.selected,
              isInvalid && controlStyles.invalid,
            ]}
            onPress={() => onPress(option.value)}
          >
            <AppText variant="bodyStrong" tone={isSelected ? 'orange' : 'primary'} isCentered>
              {option.label}
            </AppText>
            {isSelected && (
              <View style={styles.checkMark}>
                <Icon icon={TickCircle} tone="orange" size={20} isBold />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.control,
    justifyContent: 'center',
    paddingHorizontal: 8,
    paddingVertical: 6,
  },
  checkMark: {
    position: 'absolute',
    top: -7,
    right: -5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));

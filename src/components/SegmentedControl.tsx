import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { RADIUS, SIZE } from '../theme/tokens';
import { defineStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import type { Option } from './OptionButtons';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  // Equal segments would break the longest label of large text.
  const flexBasis = useHasLargeText() ? 'auto' : 0;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={[styles.target, { flexBasis }]}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="label" tone={isSelected ? 'primary' : 'secondary'} isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: RADIUS.input,
    backgroundColor: tones.gray.fill,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: SIZE.touchTarget, paddingVertical: 4 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: 4, borderRadius: 12 },
  selected: { backgroundColor: colors.selectedSegment },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useControlStyles } from '../../../components/FormField';
import { Touchable } from '../../../components/Touchable';
import type { LabelEntry } from '../../../domain/barcode/labelValues';
import { SPACING } from '../../../theme/tokens';

interface ReferenceOptionsProps {
  options: LabelEntry[];
  reference: string;
  onPick(reference: string): void;
}

export function ReferenceOptions({ options, reference, onPick }: ReferenceOptionsProps): ReactNode {
  const controlStyles = useControlStyles();
  return (
    <View role="radiogroup" aria-label="Reference" style={styles.group}>
      {options.map(({ ai, name, text }) => {
        const isSelected = text === reference;
        return (
          <Touchable
            key={ai}
            role="radio"
            aria-checked={isSelected}
            style={[controlStyles.control, styles.option, isSelected && controlStyles.selected]}
            onPress={() => onPick(text)}
          >
            <AppText variant="badge" tone="secondary">
              {name}
            </AppText>
            <AppText
              variant="label"
              tone={isSelected ? 'orange' : 'primary'}
              isCentered
              numberOfLines={2}
            >
              {text}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, flexDirection: 'row', gap: SPACING.small },
  option: {
    flexGrow: 1,
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 4,
  },
});

import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import Minus from 'iconsax-react-nativejs/dist/cjs/Minus';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, type KeyboardTypeOptions } from 'react-native';
import type { Field } from '../../api/generatedApi';
import { formatNumber, parseNumber } from '../../domain/numbers';
import { getDecimalSeparator } from '../../services/deviceLocale';
import { FONTS, SPACING } from '../../theme/tokens';
import { FormField, useControlStyles, type FormFieldProps } from '../FormField';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { TextBox } from '../TextBox';

/** The iOS decimal pad has no minus sign. */
export const SIGNED_NUMBER_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberInputProps extends FormFieldProps {
  field: Field;
  text: string;
  onChange(text: string): void;
}

export function NumberInput({ field, text, onChange, ...fieldProps }: NumberInputProps): ReactNode {
  const { label, min = -Infinity, max = Infinity } = field;
  const stepButtonProps = {
    isSquare: true,
    style: [useControlStyles().control, styles.stepButton],
  };
  const decimalSeparator = getDecimalSeparator();
  const { value } = parseNumber(text, decimalSeparator);
  // A step from text that is not a number would overwrite what the operator typed.
  const isUnreadable = value === undefined && text.trim() !== '';

  function stepValue(step: number): void {
    onChange(formatNumber(Math.min(Math.max((value ?? 0) + step, min), max), decimalSeparator));
  }

  return (
    <FormField {...fieldProps}>
      <Row gap={SPACING.small}>
        <IconButton
          {...stepButtonProps}
          label={`Decrease ${label}`}
          icon={Minus}
          isDisabled={isUnreadable || value === min}
          onPress={() => stepValue(-1)}
        />
        <TextBox
          label={label}
          value={text}
          isInvalid={Boolean(fieldProps.error)}
          keyboardType={min < 0 ? SIGNED_NUMBER_KEYBOARD : 'decimal-pad'}
          autoCorrect={false}
          selectTextOnFocus
          boxStyle={styles.box}
          style={styles.input}
          onChangeText={onChange}
        />
        <IconButton
          {...stepButtonProps}
          label={`Increase ${label}`}
          icon={Add}
          isDisabled={isUnreadable || value === max}
          onPress={() => stepValue(1)}
        />
      </Row>
    </FormField>
  );
}

const styles = StyleSheet.create({
  stepButton: { paddingHorizontal: 0 },
  box: { flex: 1 },
  input: { fontFamily: FONTS.semibold, fontSize: 18, textAlign: 'center' },
});

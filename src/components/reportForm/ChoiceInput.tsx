import type { ReactNode } from 'react';
import type { FieldValue } from '../../api/generatedApi';
import { FormField, type FormFieldProps } from '../FormField';
import { OptionButtons, type Option } from '../OptionButtons';
import { Select } from '../Select';

const MAX_BUTTON_COUNT = 4;
const MAX_BUTTON_LABEL_LENGTH = 16;
const NO_ANSWER = { value: '', label: 'No answer' };

interface ChoiceInputProps extends FormFieldProps {
  options: Option<FieldValue>[];
  isRequired: boolean;
  value: FieldValue;
  onChange(value: FieldValue): void;
}

export function ChoiceInput({
  options,
  isRequired,
  value,
  onChange,
  ...fieldProps
}: ChoiceInputProps): ReactNode {
  const controlProps = { label: fieldProps.label, isInvalid: Boolean(fieldProps.error) };
  const canClear = !isRequired && value !== '';
  const fitsButtons =
    options.length <= MAX_BUTTON_COUNT &&
    options.every(({ label }) => label.length <= MAX_BUTTON_LABEL_LENGTH);
  return (
    <FormField {...fieldProps}>
      {fitsButtons ? (
        <OptionButtons
          {...controlProps}
          options={options}
          selectedValues={[value]}
          onPress={(pressed) => onChange(canClear && pressed === value ? '' : pressed)}
        />
      ) : (
        <Select
          {...controlProps}
          options={canClear ? [NO_ANSWER, ...options] : options}
          value={value}
          onChange={onChange}
        />
      )}
    </FormField>
  );
}

import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Field } from '../../api/generatedApi';
import { describeRange } from '../../domain/numbers';
import { findInputError } from '../../domain/reportForm';
import { joinParts } from '../../domain/text';
import { getDecimalSeparator } from '../../services/deviceLocale';
import { DateInput } from '../DateInput';
import { TextField } from '../TextBox';
import { ChoiceInput } from './ChoiceInput';
import { CodeInput } from './CodeInput';
import { NumberInput } from './NumberInput';
import { PhotosInput } from './PhotosInput';
import type { ReportFormController } from './useReportForm';

const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export function FieldInput({
  field,
  controller,
}: {
  field: Field;
  controller: ReportFormController;
}): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({
    control: controller.form.control,
    name: `inputs.${field.id}`,
    rules: { validate: (input) => findInputError(field, input, getDecimalSeparator()) },
  });

  const range = field.kind === 'number' && describeRange(field, getDecimalSeparator());
  const props = {
    label: field.label,
    hint: joinParts(field.required && 'Required', range),
    error: fieldState.error?.message,
  };
  switch (field.kind) {
    case 'text':
      return (
        <TextField
          {...props}
          multiline
          placeholder="Type here"
          value={String(value)}
          onChangeText={onChange}
        />
      );
    case 'number':
      return <NumberInput {...props} field={field} text={String(value)} onChange={onChange} />;
    case 'choice': {
      const options = (field.options ?? []).map((option) => ({ value: option, label: option }));
      return (
        <ChoiceInput
          {...props}
          options={options}
          isRequired={field.required}
          value={value}
          onChange={onChange}
        />
      );
    }
    case 'yesno':
      return (
        <ChoiceInput
          {...props}
          options={YES_NO_OPTIONS}
          isRequired={field.required}
          value={value}
          onChange={onChange}
        />
      );
    case 'date':
      return <DateInput {...props} calendarDate={String(value)} onChange={onChange} />;
    case 'barcode':
      return (
        <CodeInput
          {...props}
          text={String(value)}
          onChangeText={onChange}
          onScan={(scan) => onChange(scan.text)}
        />
      );
    case 'photos': {
      const photoIds = Array.isArray(value) ? value : [];
      return (
        <PhotosInput
          {...props}
          fieldId={field.id}
          controller={controller}
          photoIds={photoIds}
          onChange={onChange}
        />
      );
    }
  }
}

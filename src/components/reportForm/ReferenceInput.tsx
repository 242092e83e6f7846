import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { describeLabelValues, summarizeLabelEntries } from '../../domain/barcode/labelValues';
import {
  findReferenceError,
  type ReferenceValues,
  type ReportFormValues,
} from '../../domain/reportForm';
import { CodeInput } from './CodeInput';

const MAX_HINT_ENTRIES = 2;

function describeLabel({ reference, labelValues }: ReferenceValues): string {
  const entries = describeLabelValues(labelValues);
  const otherEntries = entries.filter(({ name, text }) => text !== reference && name !== 'Product');
  return (
    summarizeLabelEntries(otherEntries.slice(0, MAX_HINT_ENTRIES)) ||
    (entries[0]?.name ?? 'Order, lot or pallet')
  );
}

export function ReferenceInput({ form }: { form: UseFormReturn<ReportFormValues> }): ReactNode {
  const { control } = form;
  const labelValues = useWatch({ control, name: 'labelValues' });
  const { field } = useController({
    control,
    name: 'reference',
    rules: { validate: (_reference, formValues) => findReferenceError(formValues) },
  });

  function setReference(values: ReferenceValues): void {
    form.setValue('labelValues', values.labelValues, { shouldDirty: true });
    field.onChange(values.reference);
  }

  const values = { reference: field.value, labelValues };
  return (
    <CodeInput
      label="Reference"
      hint={describeLabel(values)}
      error={findReferenceError(values)}
      text={field.value}
      onChangeText={(reference) => setReference({ reference, labelValues: {} })}
      onScan={setReference}
    />
  );
}

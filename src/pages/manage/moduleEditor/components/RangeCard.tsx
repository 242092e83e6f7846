import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Card } from '../../../../components/Card';
import { Grid } from '../../../../components/Grid';
import { SIGNED_NUMBER_KEYBOARD } from '../../../../components/reportForm/NumberInput';
import { TextField } from '../../../../components/TextBox';
import { findLimitError, type FieldFormValues } from '../../../../domain/moduleForm';
import { getDecimalSeparator } from '../../../../services/deviceLocale';

interface LimitFieldProps {
  control: Control<FieldFormValues>;
  name: 'min' | 'max';
  label: string;
}

/** A change to either limit checks both again, because either can correct their order. */
function LimitField({ control, name, label }: LimitFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: {
      deps: ['min', 'max'],
      validate: (_text, limits) => findLimitError(limits, name, getDecimalSeparator()),
    },
  });
  return (
    <TextField
      ref={ref}
      label={label}
      placeholder="No limit"
      keyboardType={SIGNED_NUMBER_KEYBOARD}
      autoCorrect={false}
      value={value}
      error={error?.message}
      onChangeText={onChange}
    />
  );
}

export function RangeCard({ control }: { control: Control<FieldFormValues> }): ReactNode {
  return (
    <Card>
      <Grid>
        <LimitField control={control} name="min" label="Minimum" />
        <LimitField control={control} name="max" label="Maximum" />
      </Grid>
    </Card>
  );
}

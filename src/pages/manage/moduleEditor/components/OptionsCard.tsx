import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactNode } from 'react';
import { Controller, useFieldArray, type UseFormReturn } from 'react-hook-form';
import { Banner } from '../../../../components/Banner';
import { Card } from '../../../../components/Card';
import { FieldError, FormField } from '../../../../components/FormField';
import { IconButton } from '../../../../components/IconButton';
import { Column } from '../../../../components/Layout';
import { TextBox } from '../../../../components/TextBox';
import {
  findOptionError,
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  type FieldFormValues,
} from '../../../../domain/moduleForm';
import { SPACING } from '../../../../theme/tokens';
import { AddButton } from '../../components/AddButton';

export function OptionsCard({ form }: { form: UseFormReturn<FieldFormValues> }): ReactNode {
  const {
    fields: rows,
    append,
    remove,
  } = useFieldArray({ control: form.control, name: 'options' });
  const isFull = rows.length >= MAX_OPTION_COUNT;

  function focusNextOption(index: number): void {
    if (index + 1 < rows.length) {
      form.setFocus(`options.${index + 1}.text`);
    } else if (!isFull && form.getValues(`options.${index}.text`).trim()) {
      append({ text: '' });
    }
  }

  function removeOption(index: number): void {
    remove(index);
    // A remaining message may be about the removed option. The next submit checks all of them.
    form.clearErrors('options');
  }

  return (
    <Card>
      <FormField label="Options" hint={`${rows.length} of ${MAX_OPTION_COUNT}`}>
        <Column gap={SPACING.small}>
          {rows.map((row, index) => (
            <Controller
              key={row.id}
              control={form.control}
              name={`options.${index}.text`}
              rules={{
                deps: 'options',
                validate: (_text, { options }) => findOptionError(options, index),
              }}
              render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
                <Column gap={6}>
                  <TextBox
                    ref={ref}
                    label={`Option ${index + 1}`}
                    placeholder={`Option ${index + 1}`}
                    value={value}
                    isInvalid={Boolean(error)}
                    returnKeyType="next"
                    submitBehavior="submit"
                    trailing={
                      <IconButton
                        label={`Remove option ${index + 1}`}
                        icon={Trash}
                        variant="plain"
                        isDisabled={rows.length <= MIN_OPTION_COUNT}
                        onPress={() => removeOption(index)}
                      />
                    }
                    onChangeText={onChange}
                    onBlur={onBlur}
                    onSubmitEditing={() => focusNextOption(index)}
                  />
                  <FieldError message={error?.message} />
                </Column>
              )}
            />
          ))}
          {isFull ? (
            <Banner tone="gray" message={`A choice holds at most ${MAX_OPTION_COUNT} options`} />
          ) : (
            <AddButton label="Add option" onPress={() => append({ text: '' })} />
          )}
        </Column>
      </FormField>
    </Card>
  );
}

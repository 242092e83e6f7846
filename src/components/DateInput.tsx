import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import { useState, type ReactNode } from 'react';
import { formatDate, parseCalendarDate, toCalendarDate } from '../domain/dates';
import { useAdapters } from '../services/contexts';
import { SPACING } from '../theme/tokens';
import { Button } from './Button';
import { FormField, type FormFieldProps } from './FormField';
import { Row } from './Layout';
import { FieldTrigger } from './SelectTrigger';

interface DateInputProps extends FormFieldProps {
  /** `YYYY-MM-DD`, or '' for no date. */
  calendarDate: string;
  onChange(calendarDate: string): void;
}

export function DateInput({ calendarDate, onChange, ...fieldProps }: DateInputProps): ReactNode {
  const { DatePicker } = useAdapters();
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  const date = calendarDate ? parseCalendarDate(calendarDate) : undefined;

  function selectDate(selectedDate: Date): void {
    setPickerDate(null);
    onChange(toCalendarDate(selectedDate));
  }

  return (
    <FormField {...fieldProps}>
      <Row gap={SPACING.small}>
        <FieldTrigger
          label={fieldProps.label}
          icon={Calendar}
          valueText={date && formatDate(date)}
          isInvalid={Boolean(fieldProps.error)}
          onPress={() => setPickerDate(date ?? new Date())}
        />
        {date ? (
          <Button label="Clear" variant="secondary" onPress={() => onChange('')} />
        ) : (
          <Button label="Today" variant="tinted" onPress={() => selectDate(new Date())} />
        )}
      </Row>
      {pickerDate && (
        <DatePicker
          title={fieldProps.label}
          initialDate={pickerDate}
          onSelect={selectDate}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </FormField>
  );
}

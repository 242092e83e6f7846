import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import type { DatePickerProps } from '../services/adapters';
import { useTheme } from '../theme/useTheme';

/** The calendar also reports each turn of its month and year wheels, so only Done selects. */
function Calendar({
  initialDate,
  onSelect,
}: Pick<DatePickerProps, 'initialDate' | 'onSelect'>): ReactNode {
  const { isDark, tones } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={tones.orange.text}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, changedDate) => setDate(changedDate)}
      />
      <Button label="Done" onPress={() => onSelect(date)} />
    </>
  );
}

export function IosDatePicker({ title, onCancel, ...calendarProps }: DatePickerProps): ReactNode {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Calendar {...calendarProps} />
    </Sheet>
  );
}

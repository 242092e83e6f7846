import { useState, type ReactNode } from 'react';
import { Pressable, TextInput, View } from 'react-native';
import { parseCalendarDate, toCalendarDate } from '../../../src/domain/dates';
import type { DatePickerProps } from '../../../src/services/adapters';

/** Takes a `YYYY-MM-DD` date in its "Date picker" input. */
export function FakeDatePicker({ initialDate, onSelect, onCancel }: DatePickerProps): ReactNode {
  const [calendarDate, setCalendarDate] = useState(toCalendarDate(initialDate));
  return (
    <View>
      <TextInput aria-label="Date picker" value={calendarDate} onChangeText={setCalendarDate} />
      <Pressable
        role="button"
        aria-label="Confirm the date"
        onPress={() => onSelect(parseCalendarDate(calendarDate))}
      />
      <Pressable role="button" aria-label="Close the date picker" onPress={onCancel} />
    </View>
  );
}

import { useRef, type ReactNode } from 'react';
import { Button } from '../../../src/components/Button';
import { Sheet } from '../../../src/components/Sheet';
import { parseCalendarDate, toCalendarDate } from '../../../src/domain/dates';
import type { DatePickerProps } from '../../../src/services/adapters';

export function BrowserDatePicker({
  title,
  initialDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmDate(): void {
    const calendarDate = inputRef.current?.value;
    onSelect(calendarDate ? parseCalendarDate(calendarDate) : initialDate);
  }

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        ref={inputRef}
        type="date"
        aria-label="Date picker"
        defaultValue={toCalendarDate(initialDate)}
        style={{ height: 48, fontSize: 16 }}
      />
      <Button label="Done" onPress={confirmDate} />
    </Sheet>
  );
}

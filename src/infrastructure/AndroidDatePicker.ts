import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DatePickerProps } from '../services/adapters';
import { logWarning } from '../services/logWarning';

/** The library's component reopens the dialog whenever a callback changes, so this opens it once. */
export function AndroidDatePicker({ initialDate, onSelect, onCancel }: DatePickerProps): null {
  const [value] = useState(initialDate);
  const selectDate = useEffectEvent(onSelect);
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    let isMounted = true;
    function handleDismiss(): void {
      // The cleanup's own dismissal is reported too.
      if (isMounted) {
        cancelSelection();
      }
    }
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: handleDismiss,
      onError(error) {
        logWarning('Opening the date picker', error);
        handleDismiss();
      },
    });
    return () => {
      isMounted = false;
      DateTimePickerAndroid.dismiss('date').catch((error) =>
        logWarning('Closing the date picker', error),
      );
    };
  }, [value]);

  return null;
}

import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { DateInput } from '../../../components/DateInput';
import { Divider } from '../../../components/Layout';
import { OptionButtons } from '../../../components/OptionButtons';
import { ChipTrigger } from '../../../components/SelectTrigger';
import { Sheet } from '../../../components/Sheet';
import {
  describeDateRange,
  findDatePreset,
  listDatePresets,
  toCalendarRange,
  toDateRange,
  type DateRange,
} from '../../../domain/dateRange';

interface DateFilterProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

/** A preset applies at once; a custom range applies with the button. */
function DateRangeForm({ range, onChange }: DateFilterProps): ReactNode {
  const [customRange, setCustomRange] = useState(() => toCalendarRange(range));
  const { firstDate, lastDate } = customRange;
  const isReversed = lastDate !== '' && lastDate < firstDate;
  const editedRange = toDateRange(customRange);
  const presets = listDatePresets();
  const selectedPreset = findDatePreset(editedRange);

  function applyPreset(presetLabel: string): void {
    const preset = presets.find(({ label }) => label === presetLabel);
    if (preset) {
      onChange(preset.range);
    }
  }

  return (
    <>
      <OptionButtons
        label="Period"
        options={presets.map(({ label }) => ({ label, value: label }))}
        selectedValues={selectedPreset ? [selectedPreset.label] : []}
        onPress={applyPreset}
      />
      <Divider />
      <DateInput
        label="From"
        calendarDate={firstDate}
        onChange={(date) => setCustomRange({ firstDate: date, lastDate })}
      />
      <DateInput
        label="To"
        calendarDate={lastDate}
        error={isReversed ? 'Choose a day on or after the first one' : undefined}
        onChange={(date) => setCustomRange({ firstDate, lastDate: date })}
      />
      <Button label="Show reports" isDisabled={isReversed} onPress={() => onChange(editedRange)} />
    </>
  );
}

export function DateFilter({ range, onChange }: DateFilterProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueText = describeDateRange(range);

  function applyRange(newRange: DateRange): void {
    setIsSheetOpen(false);
    onChange(newRange);
  }

  return (
    <>
      <ChipTrigger
        label="Date"
        valueText={valueText}
        isHighlighted={valueText !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Date" onClose={() => setIsSheetOpen(false)}>
          <DateRangeForm range={range} onChange={applyRange} />
        </Sheet>
      )}
    </>
  );
}

import { describeLabelValue } from './applicationIdentifiers.js';
import type { Report } from './reports.schemas.js';
import type { FieldValue, LabelValues } from './reportValues.schemas.js';

export interface DescribedValue {
  label: string;
  text: string;
}

export function formatFieldValue(value: FieldValue): string {
  if (Array.isArray(value)) {
    return value.length === 1 ? '1 photo' : `${value.length} photos`;
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return String(value);
}

export function describeLabelValues(labelValues: LabelValues): DescribedValue[] {
  // An object lists integer keys such as '10' before '00', so the entries are sorted.
  return Object.entries(labelValues)
    .sort(([firstAi], [secondAi]) => firstAi.localeCompare(secondAi))
    .map(([ai, value]) => describeLabelValue(ai, value));
}

/** Describes the filled fields, in the order of the report's module version. */
export function describeFieldValues(
  report: Pick<Report, 'fields' | 'values' | 'removedFieldIds'>,
): DescribedValue[] {
  return report.fields.flatMap((field) => {
    const value = report.values[field.id];
    if (value === undefined) {
      return [];
    }
    const isRemoved = report.removedFieldIds.includes(field.id);
    const label = isRemoved ? `${field.label} (removed field)` : field.label;
    return { label, text: formatFieldValue(value) };
  });
}

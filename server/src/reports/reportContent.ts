import type { Field } from '../modules/fields.schemas.js';
import { isIdentifier } from './applicationIdentifiers.js';
import { parseFieldValues } from './fieldValidation.js';
import { foldCase } from './foldCase.js';
import type { FieldValues, LabelValues } from './reportValues.schemas.js';

/** The part of a report that its author enters and may edit. */
export interface ReportContent {
  reference?: string | null;
  labelValues?: LabelValues;
  values: FieldValues;
}

export interface ContentColumns {
  reference: string | null;
  labelValues: string;
  fieldValues: string;
  searchText: string;
  firstChoice: string | null;
  photoIds: string[];
}

function listValuesOfKind(fields: Field[], values: FieldValues, kind: Field['kind']): string[] {
  return fields
    .filter((field) => field.kind === kind)
    .flatMap((field) => values[field.id] ?? [])
    .map(String);
}

/** Validates `content` against `fields`, and returns the `reports` columns that store it. */
export function buildContentColumns(fields: Field[], content: ReportContent): ContentColumns {
  const values = parseFieldValues(fields, content.values);
  const reference = content.reference || null;
  const labelEntries = Object.entries(content.labelValues ?? {}).filter(([, value]) => value);
  const searchTerms = [
    reference,
    ...labelEntries.filter(([ai]) => isIdentifier(ai)).map(([, value]) => value),
    ...listValuesOfKind(fields, values, 'barcode'),
  ].filter((term) => term !== null);
  return {
    reference,
    labelValues: JSON.stringify(Object.fromEntries(labelEntries)),
    fieldValues: JSON.stringify(values),
    searchText: foldCase([...new Set(searchTerms)].join('\n')),
    firstChoice: listValuesOfKind(fields, values, 'choice')[0] ?? null,
    photoIds: [...new Set(listValuesOfKind(fields, values, 'photos'))],
  };
}

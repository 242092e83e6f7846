import type { Field, FieldValue } from '../api/generatedApi';
import { isCalendarDate } from './dates';
import { MAX_PHOTOS_PER_REPORT, MAX_TEXT_LENGTH } from './report';
import { countCharacters, normalizeText } from './text';

/** The server reports the same codes; one table of cases tests both sides. */
export type FieldErrorCode =
  | 'required'
  | 'too_long'
  | 'below_min'
  | 'above_max'
  | 'not_an_option'
  | 'invalid_date'
  | 'too_many_photos'
  | 'wrong_type';

/** Returns undefined for an empty value. `0` and `false` are not empty. */
export function normalizeFieldValue(value: FieldValue | undefined): FieldValue | undefined {
  if (typeof value === 'string') {
    return normalizeText(value) || undefined;
  }
  return Array.isArray(value) && value.length === 0 ? undefined : value;
}

function validateNumber(
  { min = -Infinity, max = Infinity }: Field,
  value: number,
): FieldErrorCode | null {
  if (value < min) {
    return 'below_min';
  }
  return value > max ? 'above_max' : null;
}

function validateString(field: Field, value: string): FieldErrorCode | null {
  if (field.kind === 'choice') {
    return field.options?.includes(value) ? null : 'not_an_option';
  }
  if (field.kind === 'date') {
    return isCalendarDate(value) ? null : 'invalid_date';
  }
  return countCharacters(value) > MAX_TEXT_LENGTH ? 'too_long' : null;
}

function validatePhotoIds(photoIds: string[]): FieldErrorCode | null {
  return photoIds.length > MAX_PHOTOS_PER_REPORT ? 'too_many_photos' : null;
}

export function validateFieldValue(
  field: Field,
  rawValue: FieldValue | undefined,
): FieldErrorCode | null {
  const value = normalizeFieldValue(rawValue);
  if (value === undefined) {
    return field.required ? 'required' : null;
  }
  switch (field.kind) {
    case 'number':
      return typeof value === 'number' ? validateNumber(field, value) : 'wrong_type';
    case 'yesno':
      return typeof value === 'boolean' ? null : 'wrong_type';
    case 'photos':
      return Array.isArray(value) ? validatePhotoIds(value) : 'wrong_type';
    case 'text':
    case 'barcode':
    case 'choice':
    case 'date':
      return typeof value === 'string' ? validateString(field, value) : 'wrong_type';
  }
}

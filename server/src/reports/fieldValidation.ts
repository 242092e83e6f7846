import { z } from 'zod';
import { ValidationError, type ErrorDetail } from '../http/errors.js';
import { idSchema, normalizeText } from '../http/schemas.js';
import type { Field } from '../modules/fields.schemas.js';
import type { FieldValue, FieldValues } from './reportValues.schemas.js';

export const MAX_TEXT_LENGTH = 500;
const MAX_PHOTOS_PER_REPORT = 6;

const ERROR_MESSAGES = {
  required: 'The field is required',
  too_long: `Exceeds ${MAX_TEXT_LENGTH} characters`,
  below_min: "Less than the field's min",
  above_max: "Greater than the field's max",
  not_an_option: "Not one of the field's options",
  invalid_date: 'Expected a calendar date as YYYY-MM-DD',
  too_many_photos: `A report holds at most ${MAX_PHOTOS_PER_REPORT} photos`,
  wrong_type: "The type does not match the field's kind",
  unknown_field: 'moduleVersion has no field with this id',
};
type FieldErrorCode = keyof typeof ERROR_MESSAGES;

const dateSchema = z.iso.date();
const photoIdsSchema = z.array(idSchema);

/** Returns undefined for an empty value. */
function normalizeValue(value: FieldValue | undefined): FieldValue | undefined {
  if (typeof value === 'string') {
    return normalizeText(value) || undefined;
  }
  if (Array.isArray(value)) {
    return value.length > 0 ? [...new Set(value.map((id) => id.toLowerCase()))] : undefined;
  }
  return value;
}

function findTextError(text: string): FieldErrorCode | undefined {
  return [...text].length > MAX_TEXT_LENGTH ? 'too_long' : undefined;
}

function findNumberError({ min, max }: Field, value: number): FieldErrorCode | undefined {
  if (min !== undefined && value < min) {
    return 'below_min';
  }
  return max !== undefined && value > max ? 'above_max' : undefined;
}

function findChoiceError({ options }: Field, choice: string): FieldErrorCode | undefined {
  return options?.includes(choice) ? undefined : 'not_an_option';
}

function findDateError(date: string): FieldErrorCode | undefined {
  return dateSchema.safeParse(date).success ? undefined : 'invalid_date';
}

function findPhotosError(value: FieldValue, photoCount: number): FieldErrorCode | undefined {
  if (!photoIdsSchema.safeParse(value).success) {
    return 'wrong_type';
  }
  return photoCount > MAX_PHOTOS_PER_REPORT ? 'too_many_photos' : undefined;
}

/** `photoCount` is the number of photos in `field` and in the fields before it. */
function findFieldError(
  field: Field,
  value: FieldValue | undefined,
  photoCount: number,
): FieldErrorCode | undefined {
  if (value === undefined) {
    return field.required ? 'required' : undefined;
  }
  switch (field.kind) {
    case 'text':
    case 'barcode':
      return typeof value === 'string' ? findTextError(value) : 'wrong_type';
    case 'number':
      return typeof value === 'number' ? findNumberError(field, value) : 'wrong_type';
    case 'choice':
      return typeof value === 'string' ? findChoiceError(field, value) : 'wrong_type';
    case 'date':
      return typeof value === 'string' ? findDateError(value) : 'wrong_type';
    case 'yesno':
      return typeof value === 'boolean' ? undefined : 'wrong_type';
    case 'photos':
      return findPhotosError(value, photoCount);
  }
}

function createErrorDetail(fieldId: string, code: FieldErrorCode): ErrorDetail {
  return { path: `values.${fieldId}`, code, message: ERROR_MESSAGES[code] };
}

/** Returns the normalized, non-empty values of `input`, or throws a `ValidationError`. */
export function parseFieldValues(fields: Field[], input: FieldValues): FieldValues {
  const errors = Object.keys(input)
    .filter((fieldId) => !fields.some((field) => field.id === fieldId))
    .map((fieldId) => createErrorDetail(fieldId, 'unknown_field'));
  const values: FieldValues = {};
  let photoCount = 0;
  for (const field of fields) {
    const value = normalizeValue(input[field.id]);
    photoCount += Array.isArray(value) ? value.length : 0;
    const errorCode = findFieldError(field, value, photoCount);
    if (errorCode) {
      errors.push(createErrorDetail(field.id, errorCode));
    } else if (value !== undefined) {
      values[field.id] = value;
    }
  }
  if (errors.length > 0) {
    throw new ValidationError(errors);
  }
  return values;
}

import type { Field, FieldKind, FieldValue, FieldValues, LabelValues } from '../api/generatedApi';
import { parseScan } from './barcode/parseScan';
import { normalizeFieldValue, validateFieldValue, type FieldErrorCode } from './fieldValidation';
import { describeRange, formatNumber, MAX_NUMBER_DIGITS, parseNumber } from './numbers';
import {
  MAX_LABEL_VALUE_COUNT,
  MAX_PHOTOS_PER_REPORT,
  MAX_REFERENCE_LENGTH,
  MAX_TEXT_LENGTH,
  type ReportContent,
} from './report';
import { findLengthError } from './text';

export interface ReferenceValues {
  reference: string;
  labelValues: LabelValues;
}

/** The form as the operator filled it. A number stays the typed text until the report is saved. */
export interface ReportFormValues extends ReferenceValues {
  inputs: Record<string, FieldValue>;
  /** The field whose photo library is open, in case Android ends the process behind it. */
  pickerFieldId?: string | null;
}

const REQUIRED_MESSAGE_BY_KIND: Record<FieldKind, string> = {
  text: 'Fill this in',
  number: 'Enter a number',
  choice: 'Choose one',
  date: 'Choose a date',
  yesno: 'Choose Yes or No',
  barcode: 'Scan or type a code',
  photos: 'Add a photo',
};

function describeFieldError(field: Field, code: FieldErrorCode, decimalSeparator: string): string {
  switch (code) {
    case 'too_long':
      return `At most ${MAX_TEXT_LENGTH} characters`;
    case 'below_min':
    case 'above_max':
      return `Enter ${describeRange(field, decimalSeparator)}`;
    case 'too_many_photos':
      return `At most ${MAX_PHOTOS_PER_REPORT} photos`;
    case 'required':
    case 'not_an_option':
    case 'invalid_date':
    case 'wrong_type':
      return REQUIRED_MESSAGE_BY_KIND[field.kind];
  }
}

/** Returns the inline message when `text` is neither empty nor a number. */
export function findNumberError(text: string, decimalSeparator: string): string | undefined {
  const typedText = text.trim();
  switch (typedText ? parseNumber(typedText, decimalSeparator).error : undefined) {
    case 'ambiguous':
      return `Write ${typedText.replace(/[.,]/, '')} or ${typedText.replace(/[.,]/, decimalSeparator)}`;
    case 'too_many_digits':
      return `At most ${MAX_NUMBER_DIGITS} digits`;
    case 'malformed':
      return `Enter a number, like 12 or 12${decimalSeparator}5`;
    case undefined:
      return undefined;
  }
}

function convertInput(
  field: Field,
  input: FieldValue | undefined,
  decimalSeparator: string,
): FieldValue | undefined {
  if (field.kind === 'number' && typeof input === 'string') {
    return parseNumber(input, decimalSeparator).value;
  }
  if (field.kind === 'barcode' && typeof input === 'string') {
    return normalizeFieldValue(parseScan(input).text);
  }
  return normalizeFieldValue(input);
}

export function findInputError(
  field: Field,
  input: FieldValue,
  decimalSeparator: string,
): string | undefined {
  const numberError = field.kind === 'number' && findNumberError(String(input), decimalSeparator);
  if (numberError) {
    return numberError;
  }
  const code = validateFieldValue(field, convertInput(field, input, decimalSeparator));
  return code ? describeFieldError(field, code, decimalSeparator) : undefined;
}

/** A keyboard scanner without an Enter suffix leaves a whole label in the reference input. */
function resolveReference({ reference, labelValues }: ReferenceValues): ReferenceValues {
  if (Object.keys(labelValues).length > 0) {
    return { reference, labelValues };
  }
  const scan = parseScan(reference);
  return { reference: scan.reference, labelValues: scan.labelValues };
}

export function findReferenceError(values: ReferenceValues): string | undefined {
  const { reference, labelValues } = resolveReference(values);
  if (Object.keys(labelValues).length > MAX_LABEL_VALUE_COUNT) {
    return `This label has more than ${MAX_LABEL_VALUE_COUNT} values. Type its number instead.`;
  }
  return findLengthError(reference, MAX_REFERENCE_LENGTH);
}

/** Converts a form that has no errors. */
export function convertFormToContent(
  fields: Field[],
  formValues: ReportFormValues,
  decimalSeparator: string,
): ReportContent {
  const values: FieldValues = {};
  for (const field of fields) {
    const value = convertInput(field, formValues.inputs[field.id], decimalSeparator);
    if (value !== undefined) {
      values[field.id] = value;
    }
  }
  const { reference, labelValues } = resolveReference(formValues);
  return { reference: reference || null, labelValues, values };
}

export function convertContentToForm(
  fields: Field[],
  { reference, labelValues, values }: ReportContent,
  decimalSeparator: string,
): ReportFormValues {
  const inputs: ReportFormValues['inputs'] = {};
  for (const { id, kind } of fields) {
    const value = values[id] ?? (kind === 'photos' ? [] : '');
    inputs[id] = typeof value === 'number' ? formatNumber(value, decimalSeparator) : value;
  }
  return { reference: reference ?? '', labelValues, inputs };
}

export function isFormEmpty({ reference, inputs, pickerFieldId }: ReportFormValues): boolean {
  return [reference, pickerFieldId ?? '', ...Object.values(inputs)].every(
    (input) => normalizeFieldValue(input) === undefined,
  );
}

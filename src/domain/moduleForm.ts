import type { Field, FieldKind, Module } from '../api/generatedApi';
import { formatNumber, parseNumber } from './numbers';
import { findNumberError } from './reportForm';
import { findLengthError, normalizeText } from './text';

export const MAX_MODULE_NAME_LENGTH = 40;
export const MAX_FIELD_COUNT = 50;
export const MAX_LABEL_LENGTH = 60;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 30;
const MAX_OPTION_LENGTH = 60;

export type ModuleValues = Pick<Module, 'name' | 'icon' | 'active' | 'fields'>;

/** A field as the admin typed it. It keeps the settings of every kind until it is converted. */
export interface FieldFormValues {
  label: string;
  kind: FieldKind;
  required: boolean;
  options: { text: string }[];
  min: string;
  max: string;
}

/** Returns the empty form for a new field when `field` is undefined. */
export function convertFieldToForm(
  field: Field | undefined,
  decimalSeparator: string,
): FieldFormValues {
  const { label = '', kind = 'text', required = false, options = ['', ''], min, max } = field ?? {};
  return {
    label,
    kind,
    required,
    options: options.map((text) => ({ text })),
    min: min === undefined ? '' : formatNumber(min, decimalSeparator),
    max: max === undefined ? '' : formatNumber(max, decimalSeparator),
  };
}

function normalizeOptions(options: FieldFormValues['options']): string[] {
  return options.map(({ text }) => normalizeText(text).replace(/\s+/g, ' '));
}

/** Converts a form that has no errors. Blank options are dropped. */
export function convertFormToField(
  id: string,
  { label, kind, required, options, min, max }: FieldFormValues,
  decimalSeparator: string,
): Field {
  const field: Field = { id, label: normalizeText(label), kind, required };
  if (kind === 'choice') {
    field.options = normalizeOptions(options).filter(Boolean);
  }
  if (kind === 'number') {
    field.min = parseNumber(min, decimalSeparator).value;
    field.max = parseNumber(max, decimalSeparator).value;
  }
  return field;
}

export function findOptionError(
  options: FieldFormValues['options'],
  index: number,
): string | undefined {
  const texts = normalizeOptions(options);
  const text = texts[index];
  if (!text) {
    const isNeeded = texts.filter(Boolean).length < MIN_OPTION_COUNT && texts.indexOf('') === index;
    return isNeeded ? `Enter at least ${MIN_OPTION_COUNT} options` : undefined;
  }
  const firstIndex = texts.findIndex((other) => other.toLowerCase() === text.toLowerCase());
  return firstIndex < index
    ? 'This option is already in the list'
    : findLengthError(text, MAX_OPTION_LENGTH);
}

export function findLimitError(
  limits: Pick<FieldFormValues, 'min' | 'max'>,
  name: 'min' | 'max',
  decimalSeparator: string,
): string | undefined {
  const min = parseNumber(limits.min, decimalSeparator).value ?? -Infinity;
  const max = parseNumber(limits.max, decimalSeparator).value ?? Infinity;
  return name === 'min' && min > max
    ? 'Must not be above the maximum'
    : findNumberError(limits[name], decimalSeparator);
}

/** Uses tuples, because the server returns a field's properties in another order. */
function serializeFields(fields: Field[]): string {
  return JSON.stringify(
    fields.map(({ id, label, kind, required, options, min, max }) => [
      id,
      label,
      kind,
      required,
      options,
      min,
      max,
    ]),
  );
}

export function areFieldsEqual(first: Field[], second: Field[]): boolean {
  return serializeFields(first) === serializeFields(second);
}

export function areModulesEqual(first: ModuleValues, second: ModuleValues): boolean {
  return (
    normalizeText(first.name) === normalizeText(second.name) &&
    first.icon === second.icon &&
    first.active === second.active &&
    areFieldsEqual(first.fields, second.fields)
  );
}

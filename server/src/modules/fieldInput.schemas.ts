import { z } from 'zod';
import { createTextSchema, idSchema } from '../http/schemas.js';
import { fieldKindSchema, type Field } from './fields.schemas.js';

const MAX_FIELD_COUNT = 50;
const MAX_LABEL_LENGTH = 60;
const MAX_OPTION_LENGTH = 60;
const MIN_OPTION_COUNT = 2;
const MAX_OPTION_COUNT = 30;

function addIssue(
  context: z.RefinementCtx,
  path: PropertyKey[],
  code: string,
  message: string,
): void {
  context.addIssue({ code: 'custom', path, params: { code }, message });
}

/** Returns the index of the first value that repeats an earlier one, or -1. */
function findDuplicateIndex(values: string[]): number {
  const seenValues = new Set<string>();
  return values.findIndex((value) => {
    const isDuplicate = seenValues.has(value);
    seenValues.add(value);
    return isDuplicate;
  });
}

function checkOptions(options: string[], context: z.RefinementCtx): void {
  if (options.length < MIN_OPTION_COUNT) {
    const message = `A choice field needs at least ${MIN_OPTION_COUNT} options`;
    addIssue(context, ['options'], 'too_small', message);
  }
  const index = findDuplicateIndex(options.map((option) => option.toLowerCase()));
  if (index >= 0) {
    addIssue(context, ['options', index], 'duplicate_option', 'Repeats an earlier option');
  }
}

const fieldInputSchema = z
  .object({
    id: idSchema,
    label: createTextSchema(MAX_LABEL_LENGTH),
    kind: fieldKindSchema,
    required: z.boolean(),
    options: z
      .array(createTextSchema(MAX_OPTION_LENGTH))
      .max(MAX_OPTION_COUNT)
      .optional()
      .describe(`Choice fields only: at least ${MIN_OPTION_COUNT}, distinct regardless of case.`),
    min: z.number().nullish().describe('Number fields only.'),
    max: z.number().nullish().describe('Number fields only.'),
  })
  .superRefine(({ kind, options = [], min, max }, context) => {
    if (kind === 'choice') {
      checkOptions(options, context);
    }
    if (kind === 'number' && (min ?? -Infinity) > (max ?? Infinity)) {
      addIssue(context, ['min'], 'min_above_max', `min ${min} is greater than max ${max}`);
    }
  })
  .meta({ id: 'FieldInput' });
type FieldInput = z.infer<typeof fieldInputSchema>;

export const fieldInputsSchema = z
  .array(fieldInputSchema)
  .max(MAX_FIELD_COUNT)
  .superRefine((fields, context) => {
    const index = findDuplicateIndex(fields.map((field) => field.id));
    if (index >= 0) {
      addIssue(context, [index, 'id'], 'duplicate_id', 'Repeats the id of an earlier field');
    }
  })
  .describe('Array order is field order.');

/** Keeps only the settings that apply to the field's kind, so equal fields are deeply equal. */
export function normalizeField({ options, min, max, ...field }: FieldInput): Field {
  const isNumber = field.kind === 'number';
  return {
    ...field,
    ...(field.kind === 'choice' && { options }),
    ...(isNumber && typeof min === 'number' && { min }),
    ...(isNumber && typeof max === 'number' && { max }),
  };
}

import { z } from 'zod';
import { idSchema, normalizeText } from '../http/schemas.js';
import { MAX_TEXT_LENGTH } from './fieldValidation.js';
import { cursorSchema } from './reportCursor.js';
import { instantSchema, reportStatusSchema } from './reportValues.schemas.js';

/** Add parameters with `safeExtend`, which keeps the check on the period. */
export const reportFiltersSchema = z
  .object({
    site: idSchema,
    module: idSchema,
    status: reportStatusSchema,
    from: instantSchema.describe('The inclusive lower bound of `reportedAt`.'),
    to: instantSchema.describe('The exclusive upper bound of `reportedAt`.'),
    ref: z
      .string()
      .overwrite(normalizeText)
      .max(MAX_TEXT_LENGTH)
      .describe('Part of a reference, label identifier or barcode, or a number such as #1042.'),
  })
  .partial()
  .refine(({ from, to }) => !(from && to && from > to), {
    path: ['to'],
    message: 'Must not be earlier than from',
  });
export type ReportFilters = z.infer<typeof reportFiltersSchema>;

export const reportListQuerySchema = reportFiltersSchema.safeExtend({
  cursor: cursorSchema.optional(),
});
export type ReportListQuery = z.infer<typeof reportListQuerySchema>;

import { z } from 'zod';
import { createTextSchema, idSchema, normalizeText } from '../http/schemas.js';
import { fieldValuesSchema, instantSchema, reportStatusSchema } from './reportValues.schemas.js';

const MAX_REFERENCE_LENGTH = 40;
const MAX_LABEL_VALUE_COUNT = 50;
const MAX_LABEL_VALUE_LENGTH = 90;
const MAX_COMMENT_LENGTH = 1000;

const versionSchema = z.int32().min(1);

const contentSchema = z.object({
  reference: z.string().overwrite(normalizeText).max(MAX_REFERENCE_LENGTH).nullish(),
  labelValues: z
    .record(
      z.string().regex(/^\d{2,4}$/),
      z.string().overwrite(normalizeText).max(MAX_LABEL_VALUE_LENGTH),
    )
    .refine(
      (labelValues) => Object.keys(labelValues).length <= MAX_LABEL_VALUE_COUNT,
      `Exceeds ${MAX_LABEL_VALUE_COUNT} application identifiers`,
    )
    .optional()
    .describe('An edit that omits them keeps the stored ones, unless it changes `reference`.'),
  values: fieldValuesSchema,
});

export const createReportRequestSchema = contentSchema
  .extend({
    moduleId: idSchema,
    moduleVersion: versionSchema,
    siteId: idSchema,
    createdAt: instantSchema.describe('The device clock when the report was saved.'),
    sentAt: instantSchema.describe('The device clock at this attempt.'),
  })
  .meta({ id: 'CreateReportRequest' });
export type CreateReportRequest = z.infer<typeof createReportRequestSchema>;

export const editReportRequestSchema = contentSchema
  .extend({ editId: idSchema, baseRevision: versionSchema })
  .meta({ id: 'EditReportRequest' });
export type EditReportRequest = z.infer<typeof editReportRequestSchema>;

export const commentRequestSchema = z
  .object({ commentId: idSchema, text: createTextSchema(MAX_COMMENT_LENGTH) })
  .meta({ id: 'CommentRequest' });
export type CommentRequest = z.infer<typeof commentRequestSchema>;

export const statusChangeRequestSchema = z
  .object({ statusChangeId: idSchema, baseRevision: versionSchema, to: reportStatusSchema })
  .meta({ id: 'StatusChangeRequest' });
export type StatusChangeRequest = z.infer<typeof statusChangeRequestSchema>;

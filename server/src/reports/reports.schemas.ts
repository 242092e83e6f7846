import { z } from 'zod';
import { timestampSchema } from '../http/schemas.js';
import { fieldSchema } from '../modules/fields.schemas.js';
import { photoSchema } from '../photos/photos.schemas.js';
import {
  fieldValuesSchema,
  labelValuesSchema,
  reportStatusSchema,
} from './reportValues.schemas.js';

export const commentSchema = z
  .object({
    id: z.uuid(),
    reportId: z.uuid(),
    authorId: z.uuid(),
    authorName: z.string(),
    text: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof commentSchema>;

const statusChangeSchema = z
  .object({
    id: z.uuid(),
    reportId: z.uuid(),
    revision: z.int().describe('The revision that this change produced.'),
    from: reportStatusSchema,
    to: reportStatusSchema,
    byId: z.uuid(),
    byName: z.string(),
    at: timestampSchema,
  })
  .meta({ id: 'StatusChange' });
export type StatusChange = z.infer<typeof statusChangeSchema>;

const reportEditSchema = z
  .object({
    id: z.uuid(),
    revision: z.int().describe('The revision that this edit produced.'),
    at: timestampSchema,
  })
  .meta({ id: 'ReportEdit' });
export type ReportEdit = z.infer<typeof reportEditSchema>;

export const reportSummarySchema = z
  .object({
    id: z.uuid(),
    reportNumber: z.int(),
    moduleId: z.uuid(),
    moduleName: z.string(),
    moduleIcon: z.string(),
    siteId: z.uuid(),
    siteName: z.string(),
    authorId: z.uuid(),
    authorName: z.string(),
    reference: z.string().nullable(),
    firstChoice: z.string().nullable().describe('The value of the first filled choice field.'),
    thumbnailPhotoId: z.uuid().nullable().describe('The first listed photo that has arrived.'),
    searchText: z.string().describe('The lowercase text that `ref` matches, one value per line.'),
    status: reportStatusSchema,
    revision: z.int(),
    reportedAt: timestampSchema,
  })
  .meta({ id: 'ReportSummary' });
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const reportPageSchema = z
  .object({ items: z.array(reportSummarySchema), nextCursor: z.string().nullable() })
  .meta({ id: 'ReportPage' });
export type ReportPage = z.infer<typeof reportPageSchema>;

export const reportSchema = reportSummarySchema
  .extend({
    companyId: z.uuid(),
    moduleVersion: z.int(),
    labelValues: labelValuesSchema,
    values: fieldValuesSchema,
    clockMismatch: z.boolean(),
    createdAt: timestampSchema,
    receivedAt: timestampSchema,
    updatedAt: timestampSchema,
    fields: z.array(fieldSchema).describe('The fields of `moduleVersion`.'),
    removedFieldIds: z.array(z.uuid()).describe("Fields absent from the module's latest version."),
    photos: z.array(photoSchema).describe('The listed photos that have arrived.'),
    comments: z.array(commentSchema),
    statusChanges: z.array(statusChangeSchema),
    edits: z.array(reportEditSchema),
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;

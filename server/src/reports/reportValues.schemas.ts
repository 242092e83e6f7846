import { z } from 'zod';

export const reportStatusSchema = z
  .enum(['open', 'in_progress', 'resolved', 'closed'])
  .meta({ id: 'ReportStatus' });
export type ReportStatus = z.infer<typeof reportStatusSchema>;

export const fieldValueSchema = z
  .union([z.string(), z.number(), z.boolean(), z.array(z.string())])
  .meta({ id: 'FieldValue' });
export type FieldValue = z.infer<typeof fieldValueSchema>;

export const fieldValuesSchema = z.record(z.string(), fieldValueSchema).meta({
  id: 'FieldValues',
  description: 'Values by field id. An empty optional field is absent.',
});
export type FieldValues = z.infer<typeof fieldValuesSchema>;

export const labelValuesSchema = z.record(z.string(), z.string()).meta({
  id: 'LabelValues',
  description: 'Values of the scanned label by GS1 application identifier.',
});
export type LabelValues = z.infer<typeof labelValuesSchema>;

/** An ISO 8601 instant in a request. */
export const instantSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

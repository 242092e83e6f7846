import { z } from 'zod';
import { timeZoneSchema } from '../http/schemas.js';
import { reportFiltersSchema } from '../reports/reportFilters.schemas.js';

export const pdfQuerySchema = z.object({ timeZone: timeZoneSchema.default('UTC') });

export const exportQuerySchema = reportFiltersSchema.safeExtend({
  format: z.enum(['xlsx', 'csv']),
  timeZone: pdfQuerySchema.shape.timeZone,
});
export type ExportQuery = z.infer<typeof exportQuerySchema>;

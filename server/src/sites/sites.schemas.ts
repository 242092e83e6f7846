import { z } from 'zod';
import { createTextSchema, timeZoneSchema } from '../http/schemas.js';

const MAX_SITE_NAME_LENGTH = 60;

export const siteSchema = z
  .object({ id: z.uuid(), name: z.string(), timeZone: z.string() })
  .meta({ id: 'Site' });
export type Site = z.infer<typeof siteSchema>;

export const siteInputSchema = z
  .object({ name: createTextSchema(MAX_SITE_NAME_LENGTH), timeZone: timeZoneSchema })
  .meta({ id: 'SiteInput' });
export type SiteInput = z.infer<typeof siteInputSchema>;

export const siteChangesSchema = siteInputSchema.partial().meta({ id: 'SiteChanges' });
export type SiteChanges = z.infer<typeof siteChangesSchema>;

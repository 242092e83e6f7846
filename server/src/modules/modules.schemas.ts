import { z } from 'zod';
import { createTextSchema } from '../http/schemas.js';
import { fieldInputsSchema } from './fieldInput.schemas.js';
import { fieldSchema } from './fields.schemas.js';

const MAX_MODULE_NAME_LENGTH = 40;
const MAX_ICON_LENGTH = 40;
export const MAX_REPORT_COUNT = 1000;

export const moduleSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    icon: z.string(),
    active: z.boolean(),
    version: z.int().describe('Grows with each change to `fields`.'),
    fields: z.array(fieldSchema),
  })
  .meta({ id: 'Module' });
export type Module = z.infer<typeof moduleSchema>;

export const adminModuleSchema = moduleSchema
  .extend({
    revision: z.int().describe('Grows with each change, including those that keep `version`.'),
    reportCount: z.int().describe(`Capped: ${MAX_REPORT_COUNT} means that many or more.`),
  })
  .meta({ id: 'AdminModule' });
export type AdminModule = z.infer<typeof adminModuleSchema>;

export const moduleInputSchema = z
  .object({
    name: createTextSchema(MAX_MODULE_NAME_LENGTH),
    icon: createTextSchema(MAX_ICON_LENGTH).describe("A key of the app's icon catalogue."),
    active: z.boolean(),
    fields: fieldInputsSchema,
  })
  .meta({ id: 'ModuleInput' });
export type ModuleInput = z.infer<typeof moduleInputSchema>;

export const moduleUpdateSchema = moduleInputSchema
  .extend({
    baseVersion: z.int().min(1).describe('The `version` that the edit started from.'),
    baseRevision: z
      .int()
      .min(1)
      .optional()
      .describe('The `revision` that the edit started from, to detect any concurrent change.'),
  })
  .meta({ id: 'ModuleUpdate' });
export type ModuleUpdate = z.infer<typeof moduleUpdateSchema>;

export const moduleActivationSchema = z
  .object({ active: z.boolean() })
  .meta({ id: 'ModuleActivation' });

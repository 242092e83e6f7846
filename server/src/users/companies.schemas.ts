import { z } from 'zod';
import { createTextSchema } from '../http/schemas.js';

const MAX_COMPANY_NAME_LENGTH = 100;

export const companyNameSchema = createTextSchema(MAX_COMPANY_NAME_LENGTH);

export const companySchema = z.object({ id: z.uuid(), name: z.string() }).meta({ id: 'Company' });
export type Company = z.infer<typeof companySchema>;

import { z } from 'zod';

export const roleSchema = z.enum(['operator', 'reviewer', 'admin']).meta({ id: 'Role' });
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z
  .object({
    id: z.uuid(),
    authSubject: z.string(),
    companyId: z.uuid(),
    email: z.string(),
    displayName: z.string(),
    role: roleSchema,
    siteIds: z.array(z.uuid()),
    active: z.boolean(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

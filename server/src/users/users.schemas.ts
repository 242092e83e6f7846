import { z } from 'zod';
import { createIdSetSchema, createTextSchema, emailSchema } from '../http/schemas.js';

const MAX_DISPLAY_NAME_LENGTH = 60;
const MAX_SITES_PER_USER = 1000;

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

const invitationStatusSchema = z
  .enum(['pending', 'expired', 'accepted'])
  .meta({ id: 'InvitationStatus' });
export type InvitationStatus = z.infer<typeof invitationStatusSchema>;

export const adminUserSchema = userSchema
  .extend({ invitation: invitationStatusSchema })
  .meta({ id: 'AdminUser' });
export type AdminUser = z.infer<typeof adminUserSchema>;

export const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH);

const userProfileSchema = z.object({
  displayName: displayNameSchema,
  role: roleSchema,
  siteIds: createIdSetSchema(MAX_SITES_PER_USER),
});

export const invitationInputSchema = userProfileSchema
  .extend({ email: emailSchema })
  .refine(({ role, siteIds }) => role === 'admin' || siteIds.length > 0, {
    path: ['siteIds'],
    params: { code: 'site_required' },
    error: 'An operator or reviewer needs at least one site',
  })
  .meta({ id: 'InvitationInput' });
export type InvitationInput = z.infer<typeof invitationInputSchema>;

export const invitationSchema = z
  .object({ user: adminUserSchema, setPasswordUrl: z.string() })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;

export const userChangesSchema = userProfileSchema
  .extend({ active: z.boolean() })
  .partial()
  .meta({ id: 'UserChanges' });
export type UserChanges = z.infer<typeof userChangesSchema>;

export const passwordResetSchema = z
  .object({ setPasswordUrl: z.string() })
  .meta({ id: 'PasswordReset' });
export type PasswordReset = z.infer<typeof passwordResetSchema>;

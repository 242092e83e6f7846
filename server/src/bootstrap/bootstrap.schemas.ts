import { z } from 'zod';
import { moduleSchema } from '../modules/modules.schemas.js';
import { preferencesSchema } from '../notifications/notifications.schemas.js';
import { reportStatusSchema } from '../reports/reportValues.schemas.js';
import { siteSchema } from '../sites/sites.schemas.js';
import { companySchema } from '../users/companies.schemas.js';
import { userSchema } from '../users/users.schemas.js';

const statusesSchema = z.array(reportStatusSchema);

const statusTransitionsSchema = z
  .object({
    open: statusesSchema,
    in_progress: statusesSchema,
    resolved: statusesSchema,
    closed: statusesSchema,
  })
  .meta({
    id: 'StatusTransitions',
    description: "For each status, the statuses that the caller's role may set.",
  });

export const bootstrapSchema = z
  .object({
    user: userSchema,
    company: companySchema,
    sites: z.array(siteSchema).describe("The user's sites by name; all sites for an admin."),
    modules: z.array(moduleSchema).describe('Active and inactive modules, in creation order.'),
    preferences: preferencesSchema,
    statusTransitions: statusTransitionsSchema,
  })
  .meta({ id: 'Bootstrap' });
export type Bootstrap = z.infer<typeof bootstrapSchema>;

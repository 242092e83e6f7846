import { z } from 'zod';
import { createIdSetSchema, idSchema } from '../http/schemas.js';

const MAX_MODULES_PER_CHANGE = 1000;

const subscriptionSchema = z
  .object({ siteId: z.uuid(), moduleId: z.uuid() })
  .meta({ id: 'Subscription' });
export type Subscription = z.infer<typeof subscriptionSchema>;

export const preferencesSchema = z
  .object({
    onStatus: z.boolean().describe('Email on a status change of a report the user commented on.'),
    subscriptions: z.array(subscriptionSchema).describe('Email on a new report of these pairs.'),
  })
  .meta({ id: 'Preferences' });
export type Preferences = z.infer<typeof preferencesSchema>;

export const subscriptionChangesSchema = z
  .object({
    siteId: idSchema,
    moduleIds: createIdSetSchema(MAX_MODULES_PER_CHANGE).min(1),
    onNew: z.boolean(),
  })
  .meta({ id: 'SubscriptionChanges' });
export type SubscriptionChanges = z.infer<typeof subscriptionChangesSchema>;

export const statusEmailsSchema = z.object({ onStatus: z.boolean() }).meta({ id: 'StatusEmails' });

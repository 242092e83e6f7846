import { REVIEWER_ROLES } from '../http/authenticate.js';
import { defineRoute } from '../http/defineRoute.js';
import {
  preferencesSchema,
  statusEmailsSchema,
  subscriptionChangesSchema,
} from './notifications.schemas.js';
import { updateStatusEmails, updateSubscriptions } from './notifications.service.js';

export const notificationRoutes = [
  defineRoute({
    operationId: 'updateSubscriptions',
    summary: 'Turn new-report emails on or off for some modules at one site',
    tag: 'preferences',
    method: 'put',
    path: '/preferences/subscriptions',
    access: { roles: REVIEWER_ROLES },
    body: subscriptionChangesSchema,
    statuses: { 200: "The caller's preferences" },
    result: preferencesSchema,
    async handle({ dependencies, caller, body }, response) {
      response.json(await updateSubscriptions(dependencies, caller, body));
    },
  }),
  defineRoute({
    operationId: 'updateStatusEmails',
    summary: 'Turn status-change emails on or off',
    tag: 'preferences',
    method: 'put',
    path: '/preferences/status-emails',
    access: { roles: REVIEWER_ROLES },
    body: statusEmailsSchema,
    statuses: { 200: "The caller's preferences" },
    result: preferencesSchema,
    async handle({ dependencies, caller, body }, response) {
      response.json(await updateStatusEmails(dependencies, caller, body.onStatus));
    },
  }),
];

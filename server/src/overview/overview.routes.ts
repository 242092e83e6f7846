import { REVIEWER_ROLES } from '../http/authenticate.js';
import { defineRoute } from '../http/defineRoute.js';
import {
  overviewQuerySchema,
  overviewSchema,
  statusCountsQuerySchema,
  statusCountsSchema,
} from './overview.schemas.js';
import { getOverview, getStatusCounts } from './overview.service.js';

export const overviewRoutes = [
  defineRoute({
    operationId: 'getOverview',
    summary: 'Get the figures of a site and period',
    tag: 'overview',
    method: 'get',
    path: '/overview',
    access: { roles: REVIEWER_ROLES },
    query: overviewQuerySchema,
    statuses: { 200: "The figures within the caller's scope" },
    result: overviewSchema,
    async handle({ dependencies, caller, query }, response) {
      response.json(await getOverview(dependencies, caller, query));
    },
  }),
  defineRoute({
    operationId: 'getStatusCounts',
    summary: 'Count the reports that are open or in progress',
    tag: 'overview',
    method: 'get',
    path: '/overview/counts',
    access: { roles: REVIEWER_ROLES },
    query: statusCountsQuerySchema,
    statuses: { 200: "The counts within the caller's scope" },
    result: statusCountsSchema,
    async handle({ dependencies, caller, query }, response) {
      response.json(await getStatusCounts(dependencies, caller, query));
    },
  }),
];

import { ALL_ROLES } from '../http/authenticate.js';
import { defineRoute } from '../http/defineRoute.js';
import { bootstrapSchema } from './bootstrap.schemas.js';
import { getBootstrap } from './bootstrap.service.js';

export const bootstrapRoutes = [
  defineRoute({
    operationId: 'getBootstrap',
    summary: 'Get everything that the app stores to work offline',
    tag: 'bootstrap',
    method: 'get',
    path: '/bootstrap',
    access: { roles: ALL_ROLES },
    statuses: { 200: "The caller's company, sites, modules and preferences" },
    result: bootstrapSchema,
    async handle({ dependencies, caller }, response) {
      response.json(await getBootstrap(dependencies, caller));
    },
  }),
];

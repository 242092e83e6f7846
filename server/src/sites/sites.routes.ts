import { z } from 'zod';
import { defineRoute } from '../http/defineRoute.js';
import { idParamsSchema } from '../http/schemas.js';
import { siteChangesSchema, siteInputSchema, siteSchema } from './sites.schemas.js';
import { createSite, deleteSite, listSites, updateSite } from './sites.service.js';
import { listTimeZones } from './timeZones.js';

export const siteRoutes = [
  defineRoute({
    operationId: 'listSites',
    summary: "List the company's sites",
    tag: 'sites',
    method: 'get',
    path: '/admin/sites',
    access: { roles: ['admin'] },
    statuses: { 200: 'The sites by name' },
    result: z.array(siteSchema),
    async handle({ dependencies, caller }, response) {
      response.json(await listSites(dependencies, caller));
    },
  }),
  defineRoute({
    operationId: 'createSite',
    summary: 'Create a site',
    tag: 'sites',
    method: 'post',
    path: '/admin/sites',
    access: { roles: ['admin'] },
    body: siteInputSchema,
    statuses: { 201: 'The site' },
    result: siteSchema,
    async handle({ dependencies, caller, body }, response) {
      response.status(201).json(await createSite(dependencies, caller, body));
    },
  }),
  defineRoute({
    operationId: 'updateSite',
    summary: "Change a site's name or time zone",
    tag: 'sites',
    method: 'patch',
    path: '/admin/sites/{id}',
    access: { roles: ['admin'] },
    params: idParamsSchema,
    body: siteChangesSchema,
    statuses: { 200: 'The site' },
    result: siteSchema,
    async handle({ dependencies, caller, params, body }, response) {
      response.json(await updateSite(dependencies, caller, params.id, body));
    },
  }),
  defineRoute({
    operationId: 'deleteSite',
    summary: 'Delete a site; its reports stay readable to admins',
    tag: 'sites',
    method: 'delete',
    path: '/admin/sites/{id}',
    access: { roles: ['admin'] },
    params: idParamsSchema,
    statuses: { 204: 'Deleted' },
    async handle({ dependencies, caller, params }, response) {
      await deleteSite(dependencies, caller, params.id);
      response.status(204).end();
    },
  }),
  defineRoute({
    operationId: 'listTimeZones',
    summary: 'List the time zones to offer for a site',
    tag: 'timeZones',
    method: 'get',
    path: '/admin/time-zones',
    access: { roles: ['admin'] },
    statuses: { 200: 'IANA names in alphabetical order' },
    result: z.array(z.string()),
    handle(_context, response) {
      response.json(listTimeZones());
    },
  }),
];

import { z } from 'zod';
import { defineRoute } from '../http/defineRoute.js';
import { idParamsSchema } from '../http/schemas.js';
import {
  adminModuleSchema,
  moduleActivationSchema,
  moduleInputSchema,
  moduleUpdateSchema,
} from './modules.schemas.js';
import {
  createModule,
  deleteModule,
  listModules,
  setModuleActive,
  updateModule,
} from './modules.service.js';

export const moduleRoutes = [
  defineRoute({
    operationId: 'listModules',
    summary: "List the company's modules",
    tag: 'modules',
    method: 'get',
    path: '/admin/modules',
    access: { roles: ['admin'] },
    statuses: { 200: 'The modules in creation order' },
    result: z.array(adminModuleSchema),
    async handle({ dependencies, caller }, response) {
      response.json(await listModules(dependencies, caller));
    },
  }),
  defineRoute({
    operationId: 'createModule',
    summary: 'Create a module',
    tag: 'modules',
    method: 'post',
    path: '/admin/modules',
    access: { roles: ['admin'] },
    body: moduleInputSchema,
    statuses: { 201: 'The module' },
    result: adminModuleSchema,
    async handle({ dependencies, caller, body }, response) {
      response.status(201).json(await createModule(dependencies, caller, body));
    },
  }),
  defineRoute({
    operationId: 'updateModule',
    summary: 'Replace a module; 409 `module_changed` if another admin saved first',
    tag: 'modules',
    method: 'put',
    path: '/admin/modules/{id}',
    access: { roles: ['admin'] },
    params: idParamsSchema,
    body: moduleUpdateSchema,
    statuses: { 200: 'The module' },
    result: adminModuleSchema,
    async handle({ dependencies, caller, params, body }, response) {
      response.json(await updateModule(dependencies, caller, params.id, body));
    },
  }),
  defineRoute({
    operationId: 'setModuleActive',
    summary: 'Show a module to operators, or hide it',
    tag: 'modules',
    method: 'patch',
    path: '/admin/modules/{id}',
    access: { roles: ['admin'] },
    params: idParamsSchema,
    body: moduleActivationSchema,
    statuses: { 200: 'The module' },
    result: adminModuleSchema,
    async handle({ dependencies, caller, params, body }, response) {
      response.json(await setModuleActive(dependencies, caller, params.id, body.active));
    },
  }),
  defineRoute({
    operationId: 'deleteModule',
    summary: 'Delete a module; 409 `module_has_reports` if it has reports',
    tag: 'modules',
    method: 'delete',
    path: '/admin/modules/{id}',
    access: { roles: ['admin'] },
    params: idParamsSchema,
    statuses: { 204: 'Deleted' },
    async handle({ dependencies, caller, params }, response) {
      await deleteModule(dependencies, caller, params.id);
      response.status(204).end();
    },
  }),
];

import { z } from 'zod';
import { defineRoute } from '../http/defineRoute.js';
import { idParamsSchema } from '../http/schemas.js';
import { inviteUser } from './invitations.service.js';
import {
  adminUserSchema,
  invitationInputSchema,
  invitationSchema,
  passwordResetSchema,
  userChangesSchema,
} from './users.schemas.js';
import { createPasswordReset, listUsers, revokeUserSessions, updateUser } from './users.service.js';

export const userRoutes = [
  defineRoute({
    operationId: 'inviteUser',
    summary: 'Invite a user by email, or send a new link for an unaccepted invitation',
    tag: 'users',
    method: 'post',
    path: '/users/invite',
    access: { roles: ['admin'] },
    body: invitationInputSchema,
    statuses: { 201: 'The user and a link that is valid for 7 days' },
    result: invitationSchema,
    async handle({ dependencies, caller, body }, response) {
      response.status(201).json(await inviteUser(dependencies, caller, body));
    },
  }),
  defineRoute({
    operationId: 'listUsers',
    summary: "List all of the company's users",
    tag: 'users',
    method: 'get',
    path: '/admin/users',
    access: { roles: ['admin'] },
    statuses: { 200: 'The users by name' },
    result: z.array(adminUserSchema),
    async handle({ dependencies, caller }, response) {
      response.json(await listUsers(dependencies, caller));
    },
  }),
  defineRoute({
    operationId: 'updateUser',
    summary: "Change a user's name, role or sites, or deactivate or reactivate the user",
    tag: 'users',
    method: 'patch',
    path: '/admin/users/{id}',
    access: { roles: ['admin'] },
    params: idParamsSchema,
    body: userChangesSchema,
    statuses: { 200: 'The user' },
    result: adminUserSchema,
    async handle({ dependencies, caller, params, body }, response) {
      response.json(await updateUser(dependencies, caller, params.id, body));
    },
  }),
  defineRoute({
    operationId: 'createPasswordReset',
    summary: 'Create a set-password link, and email another to the user',
    tag: 'users',
    method: 'post',
    path: '/admin/users/{id}/password-reset',
    access: { roles: ['admin'] },
    params: idParamsSchema,
    statuses: { 201: 'A link that is valid for 1 hour, or 7 days for an unaccepted invitation' },
    result: passwordResetSchema,
    async handle({ dependencies, caller, params }, response) {
      response.status(201).json(await createPasswordReset(dependencies, caller, params.id));
    },
  }),
  defineRoute({
    operationId: 'revokeUserSessions',
    summary: 'Sign a user out everywhere',
    tag: 'users',
    method: 'delete',
    path: '/admin/users/{id}/sessions',
    access: { roles: ['admin'] },
    params: idParamsSchema,
    statuses: { 204: 'Revoked' },
    async handle({ dependencies, caller, params }, response) {
      await revokeUserSessions(dependencies, caller, params.id);
      response.status(204).end();
    },
  }),
];

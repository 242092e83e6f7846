import { ALL_ROLES } from '../http/authenticate.js';
import { definePublicRoute, defineRoute } from '../http/defineRoute.js';
import {
  loginRequestSchema,
  loginResultSchema,
  refreshRequestSchema,
  refreshResultSchema,
} from './auth.schemas.js';
import { logIn, logOut, refreshSession } from './auth.service.js';

export const authRoutes = [
  definePublicRoute({
    operationId: 'logIn',
    summary: 'Create a session',
    tag: 'auth',
    method: 'post',
    path: '/auth/login',
    body: loginRequestSchema,
    statuses: { 200: 'The tokens and the user' },
    result: loginResultSchema,
    async handle({ dependencies, body, ipAddress }, response) {
      response.json(await logIn(dependencies, body, ipAddress));
    },
  }),
  definePublicRoute({
    operationId: 'refreshSession',
    summary: 'Issue a new session token',
    tag: 'auth',
    method: 'post',
    path: '/auth/refresh',
    body: refreshRequestSchema,
    statuses: { 200: 'The session token' },
    result: refreshResultSchema,
    async handle({ dependencies, body }, response) {
      response.json(await refreshSession(dependencies, body.refreshToken));
    },
  }),
  defineRoute({
    operationId: 'logOut',
    summary: "Revoke the caller's session",
    tag: 'auth',
    method: 'post',
    path: '/auth/logout',
    access: { roles: ALL_ROLES, allowsGracePeriod: true },
    statuses: { 204: 'Revoked' },
    async handle({ dependencies, caller }, response) {
      await logOut(dependencies, caller);
      response.status(204).end();
    },
  }),
];

import { ALL_ROLES } from '../http/authenticate.js';
import { definePublicRoute, defineRoute } from '../http/defineRoute.js';
import {
  changePasswordRequestSchema,
  forgotPasswordRequestSchema,
  setPasswordRequestSchema,
} from './passwords.schemas.js';
import { changePassword, requestPasswordReset, setPassword } from './passwords.service.js';

export const passwordRoutes = [
  definePublicRoute({
    operationId: 'forgotPassword',
    summary: 'Email a set-password link',
    tag: 'auth',
    method: 'post',
    path: '/auth/forgot-password',
    body: forgotPasswordRequestSchema,
    statuses: { 204: 'Accepted, whether or not the account exists' },
    async handle({ dependencies, body, ipAddress }, response) {
      await requestPasswordReset(dependencies, body.email, ipAddress);
      response.status(204).end();
    },
  }),
  definePublicRoute({
    operationId: 'setPassword',
    summary: "Set a password with an invitation or reset token, and revoke the user's sessions",
    tag: 'auth',
    method: 'post',
    path: '/auth/set-password',
    body: setPasswordRequestSchema,
    statuses: { 204: 'Set' },
    async handle({ dependencies, body, ipAddress }, response) {
      await setPassword(dependencies, body, ipAddress);
      response.status(204).end();
    },
  }),
  defineRoute({
    operationId: 'changePassword',
    summary: "Change the caller's password, and revoke the caller's other sessions",
    tag: 'auth',
    method: 'post',
    path: '/auth/change-password',
    access: { roles: ALL_ROLES },
    body: changePasswordRequestSchema,
    statuses: { 204: 'Changed' },
    async handle({ dependencies, caller, body, ipAddress }, response) {
      await changePassword(dependencies, caller, body, ipAddress);
      response.status(204).end();
    },
  }),
];

import { z } from 'zod';
import { definePublicRoute } from '../http/defineRoute.js';
import { readFormBody } from '../http/readBody.js';
import { idParamsSchema } from '../http/schemas.js';
import { sendPage } from './sendPage.js';
import { createErrorPage, openPasswordForm, submitPasswordForm } from './setPasswordPage.js';

// A link that lost its token gets the page for an expired link instead of a JSON error.
const tokenQuerySchema = z.object({ token: z.string().default('') });

export const pageRoutes = [
  definePublicRoute({
    operationId: 'getSetPasswordPage',
    summary: 'Show the form that invitation and reset links open',
    tag: 'pages',
    method: 'get',
    path: '/set-password',
    query: tokenQuerySchema,
    statuses: { 200: 'The form', 410: 'The link is expired or used' },
    responseMediaTypes: ['text/html'],
    async handle({ dependencies, request, query, ipAddress }, response) {
      const page = await openPasswordForm(dependencies, query.token, ipAddress).catch(
        (error: unknown) => createErrorPage(error, request.log),
      );
      sendPage(response, dependencies.config, page);
    },
  }),
  definePublicRoute({
    operationId: 'submitSetPasswordPage',
    summary: "Set a password from the form's `password` field",
    tag: 'pages',
    method: 'post',
    path: '/set-password',
    query: tokenQuerySchema,
    requestMediaType: 'application/x-www-form-urlencoded',
    statuses: {
      200: 'The confirmation',
      400: 'The form with an error',
      410: 'The link is expired or used',
    },
    responseMediaTypes: ['text/html'],
    async handle({ dependencies, request, query, ipAddress }, response) {
      const form = await readFormBody(request, response);
      const page = await submitPasswordForm(dependencies, query.token, form, ipAddress).catch(
        (error: unknown) => createErrorPage(error, request.log),
      );
      sendPage(response, dependencies.config, page);
    },
  }),
  definePublicRoute({
    operationId: 'getOpenReportPage',
    summary: 'Open a report in the app; mail clients drop links with the app scheme',
    tag: 'pages',
    method: 'get',
    path: '/open/reports/{id}',
    params: idParamsSchema,
    statuses: { 200: 'A page without report data' },
    responseMediaTypes: ['text/html'],
    async handle({ dependencies, params }, response) {
      const data = { appUrl: `floortag://reports/${params.id}` };
      sendPage(response, dependencies.config, { status: 200, template: 'openReport', data });
    },
  }),
];

import { ALL_ROLES } from '../http/authenticate.js';
import { defineRoute } from '../http/defineRoute.js';
import { idParamsSchema } from '../http/schemas.js';
import { OUTBOX_ACCESS } from './outboxAccess.js';
import { createReport } from './reportCreation.service.js';
import { deleteReport, editReport } from './reportEditing.service.js';
import { reportListQuerySchema } from './reportFilters.schemas.js';
import {
  commentRequestSchema,
  createReportRequestSchema,
  editReportRequestSchema,
  statusChangeRequestSchema,
} from './reportRequests.schemas.js';
import { commentSchema, reportPageSchema, reportSchema } from './reports.schemas.js';
import { getReport, listReports } from './reports.service.js';
import { addComment, changeStatus } from './review.service.js';

export const reportRoutes = [
  defineRoute({
    operationId: 'listReports',
    summary: "List the reports in the caller's scope",
    tag: 'reports',
    method: 'get',
    path: '/reports',
    access: { roles: ALL_ROLES },
    query: reportListQuerySchema,
    statuses: { 200: 'Up to 50 reports, newest first' },
    result: reportPageSchema,
    async handle({ dependencies, caller, query }, response) {
      response.json(await listReports(dependencies, caller, query));
    },
  }),
  defineRoute({
    operationId: 'getReport',
    summary: 'Get a report with its fields, photos and history',
    tag: 'reports',
    method: 'get',
    path: '/reports/{id}',
    access: { roles: ALL_ROLES },
    params: idParamsSchema,
    statuses: { 200: 'The report' },
    result: reportSchema,
    async handle({ dependencies, caller, params }, response) {
      response.json(await getReport(dependencies, caller, params.id));
    },
  }),
  defineRoute({
    operationId: 'createReport',
    summary: 'Create a report; idempotent on its id',
    tag: 'reports',
    method: 'put',
    path: '/reports/{id}',
    access: OUTBOX_ACCESS,
    params: idParamsSchema,
    body: createReportRequestSchema,
    statuses: { 200: 'The existing report, unchanged', 201: 'The new report' },
    result: reportSchema,
    async handle({ dependencies, caller, params, body }, response) {
      const { report, isCreated } = await createReport(dependencies, caller, params.id, body);
      response.status(isCreated ? 201 : 200).json(report);
    },
  }),
  defineRoute({
    operationId: 'editReport',
    summary: "Replace the content of the caller's own open report; idempotent on editId",
    tag: 'reports',
    method: 'patch',
    path: '/reports/{id}',
    access: OUTBOX_ACCESS,
    params: idParamsSchema,
    body: editReportRequestSchema,
    statuses: { 200: 'The report' },
    result: reportSchema,
    async handle({ dependencies, caller, params, body }, response) {
      response.json(await editReport(dependencies, caller, params.id, body));
    },
  }),
  defineRoute({
    operationId: 'deleteReport',
    summary: "Delete the caller's own open report, even before it has arrived",
    tag: 'reports',
    method: 'delete',
    path: '/reports/{id}',
    access: OUTBOX_ACCESS,
    params: idParamsSchema,
    statuses: { 204: 'Deleted' },
    async handle({ dependencies, caller, params }, response) {
      await deleteReport(dependencies, caller, params.id);
      response.status(204).end();
    },
  }),
  defineRoute({
    operationId: 'addComment',
    summary: 'Comment as a reviewer or admin; any role may replay its own commentId',
    tag: 'reports',
    method: 'post',
    path: '/reports/{id}/comments',
    access: OUTBOX_ACCESS,
    params: idParamsSchema,
    body: commentRequestSchema,
    statuses: { 200: 'The existing comment, unchanged', 201: 'The new comment' },
    result: commentSchema,
    async handle({ dependencies, caller, params, body }, response) {
      const { comment, isCreated } = await addComment(dependencies, caller, params.id, body);
      response.status(isCreated ? 201 : 200).json(comment);
    },
  }),
  defineRoute({
    operationId: 'changeStatus',
    summary: 'Set the status as a reviewer or admin; any role may replay its own statusChangeId',
    tag: 'reports',
    method: 'post',
    path: '/reports/{id}/status',
    access: OUTBOX_ACCESS,
    params: idParamsSchema,
    body: statusChangeRequestSchema,
    statuses: { 200: 'The report' },
    result: reportSchema,
    async handle({ dependencies, caller, params, body }, response) {
      response.json(await changeStatus(dependencies, caller, params.id, body));
    },
  }),
];

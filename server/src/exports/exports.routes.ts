import { ALL_ROLES, REVIEWER_ROLES } from '../http/authenticate.js';
import { defineRoute } from '../http/defineRoute.js';
import { idParamsSchema } from '../http/schemas.js';
import { exportQuerySchema, pdfQuerySchema } from './exports.schemas.js';
import { createReportPdf, exportReports } from './exports.service.js';
import { streamDownload } from './streamDownload.js';

export const exportRoutes = [
  defineRoute({
    operationId: 'exportReports',
    summary: 'Export the filtered reports as a spreadsheet, newest first',
    tag: 'exports',
    method: 'get',
    path: '/exports/reports',
    access: { roles: REVIEWER_ROLES },
    query: exportQuerySchema,
    statuses: { 200: 'The file, streamed' },
    responseMediaTypes: [
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      'text/csv',
    ],
    async handle({ dependencies, caller, query }, response) {
      await exportReports(dependencies, caller, query, (file) => streamDownload(response, file));
    },
  }),
  defineRoute({
    operationId: 'downloadReportPdf',
    summary: 'Download a report with its photos and status history, without its comments',
    tag: 'exports',
    method: 'get',
    path: '/reports/{id}/pdf',
    access: { roles: ALL_ROLES },
    params: idParamsSchema,
    query: pdfQuerySchema,
    statuses: { 200: 'The PDF' },
    responseMediaTypes: ['application/pdf'],
    async handle({ dependencies, caller, params, query }, response) {
      const file = await createReportPdf(dependencies, caller, params.id, query.timeZone);
      await streamDownload(response, file);
    },
  }),
];

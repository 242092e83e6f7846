import { Router } from 'express';
import type {
  GetOverviewApiArg,
  ListReportsApiArg,
  Report,
  ReportPage,
} from '../../../src/api/generatedApi';
import { ApiError, getOrThrow } from '../ApiError';
import type { FakeDatabase } from '../FakeDatabase';
import { buildOverview, countStatuses } from '../overview';
import { findReports, getSortKey, isInScope } from '../queries';
import { REVIEWER_ROLES, type SessionStore } from '../SessionStore';

const PAGE_SIZE = 50;

function listRemovedFieldIds(database: FakeDatabase, { moduleId, fields }: Report): string[] {
  const latestFields = database.modules.get(moduleId)?.fields ?? fields;
  return fields.map(({ id }) => id).filter((id) => !latestFields.some((field) => field.id === id));
}

export function createReadRouter(database: FakeDatabase, sessions: SessionStore): Router {
  const router = Router();

  router.get<object, ReportPage, never, ListReportsApiArg>('/reports', (request, response) => {
    const { cursor } = request.query;
    const remaining = findReports(database, sessions.authenticate(request), request.query).filter(
      (report) => !cursor || getSortKey(report) <= cursor,
    );
    const nextReport = remaining[PAGE_SIZE];
    response.json({
      items: remaining.slice(0, PAGE_SIZE),
      nextCursor: nextReport ? getSortKey(nextReport) : null,
    });
  });

  router.get('/reports/:id', (request, response) => {
    const user = sessions.authenticate(request);
    const report = getOrThrow(database.reports, request.params.id);
    if (!isInScope(user, report)) {
      throw new ApiError('not_found');
    }
    response.json({ ...report, removedFieldIds: listRemovedFieldIds(database, report) });
  });

  router.get('/reports/:id/photos/:photoId', (request, response) => {
    sessions.authenticate(request);
    const file = getOrThrow(database.photoFilesById, request.params.photoId);
    response.type('jpeg').send(file);
  });

  router.get(['/reports/:id/pdf', '/exports/reports'], (request, response) => {
    sessions.authenticate(request);
    response.type('text').send(`The fake server's file for ${request.originalUrl}`);
  });

  router.get<object, unknown, never, GetOverviewApiArg>('/overview', (request, response) => {
    const user = sessions.authenticate(request, REVIEWER_ROLES);
    response.json(buildOverview(database, user, request.query));
  });

  router.get('/overview/counts', (request, response) => {
    const user = sessions.authenticate(request, REVIEWER_ROLES);
    response.json(countStatuses(findReports(database, user, request.query)));
  });

  return router;
}

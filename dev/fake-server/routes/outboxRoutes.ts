import { Router } from 'express';
import type { CommentRequest, Report, User } from '../../../src/api/generatedApi';
import { ApiError } from '../ApiError';
import type { FakeDatabase } from '../FakeDatabase';
import { isInScope } from '../queries';
import {
  addComment,
  changeStatus,
  createReport,
  deleteReport,
  editReport,
  storePhoto,
} from '../reportRules';
import { REVIEWER_ROLES, type SessionStore } from '../SessionStore';

export function createOutboxRouter(database: FakeDatabase, sessions: SessionStore): Router {
  const router = Router();

  function getOwnReport(user: User, reportId: string): Report {
    const report = database.getReport(reportId);
    if (report.authorId !== user.id) {
      throw new ApiError('not_found');
    }
    return report;
  }

  function getReviewedReport(user: User, reportId: string): Report {
    const report = database.getReport(reportId);
    if (!isInScope(user, report)) {
      throw new ApiError('not_found');
    }
    return report;
  }

  router.put('/reports/:id', (request, response) => {
    const user = sessions.authenticateWithGrace(request);
    const { id } = request.params;
    if (database.reports.has(id) || database.deletedReportIds.has(id)) {
      response.json(getOwnReport(user, id));
    } else {
      response.status(201).json(createReport(database, user, id, request.body));
    }
  });

  router.patch('/reports/:id', (request, response) => {
    const report = getOwnReport(sessions.authenticateWithGrace(request), request.params.id);
    editReport(database, report, request.body);
    response.json(report);
  });

  router.delete('/reports/:id', (request, response) => {
    const user = sessions.authenticateWithGrace(request);
    const authorId = database.reports.get(request.params.id)?.authorId ?? user.id;
    if (authorId !== user.id) {
      throw new ApiError('not_found');
    }
    deleteReport(database, request.params.id);
    response.sendStatus(204);
  });

  router.put('/reports/:id/photos/:photoId', (request, response) => {
    const { id, photoId } = request.params;
    const report = getOwnReport(sessions.authenticateWithGrace(request), id);
    const status = database.photoFilesById.has(photoId) ? 200 : 201;
    response.status(status).json(storePhoto(database, report, photoId, request.body));
  });

  router.post('/reports/:id/comments', (request, response) => {
    const user = sessions.authenticateWithGrace(request, REVIEWER_ROLES);
    const report = getReviewedReport(user, request.params.id);
    const body: CommentRequest = request.body;
    const storedComment = report.comments.find(({ id }) => id === body.commentId);
    response
      .status(storedComment ? 200 : 201)
      .json(storedComment ?? addComment(report, user, body));
  });

  router.post('/reports/:id/status', (request, response) => {
    const user = sessions.authenticateWithGrace(request, REVIEWER_ROLES);
    const report = getReviewedReport(user, request.params.id);
    changeStatus(report, user, request.body);
    response.json(report);
  });

  return router;
}

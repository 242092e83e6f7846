import type { Database } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError, NotFoundError } from '../http/errors.js';
import { enqueueStatusChangeEmails } from '../notifications/notificationJobs.js';
import type { User } from '../users/users.schemas.js';
import { assertCurrentRevision, requireReviewAccess } from './reportAccess.js';
import type { CommentRequest, StatusChangeRequest } from './reportRequests.schemas.js';
import { findReportForUpdate, updateReportRow, type LockedReport } from './reports.repository.js';
import type { Comment, Report } from './reports.schemas.js';
import { getLockedReport } from './reports.service.js';
import type { ReportStatus } from './reportValues.schemas.js';
import {
  findComment,
  findStatusChange,
  insertComment,
  insertStatusChange,
} from './review.repository.js';
import { getStatusTransitions } from './statusTransitions.js';

export function addComment(
  { database }: Dependencies,
  caller: User,
  reportId: string,
  { commentId, text }: CommentRequest,
): Promise<{ comment: Comment; isCreated: boolean }> {
  const { id: authorId, displayName: authorName } = caller;
  return database.transaction().execute(async (transaction) => {
    const lockedReport = await findReportForUpdate(transaction, caller, reportId);
    const storedComment = await findComment(transaction, reportId, commentId);
    if (storedComment?.authorId === authorId) {
      return { comment: { ...storedComment, authorName }, isCreated: false };
    }
    await requireReviewAccess(transaction, caller, reportId, lockedReport);
    if (storedComment) {
      throw new NotFoundError('comment', commentId);
    }
    const comment = await insertComment(transaction, { reportId, id: commentId, authorId, text });
    return { comment: { ...comment, authorName }, isCreated: true };
  });
}

function assertTransitionAllowed({ role }: User, from: ReportStatus, to: ReportStatus): void {
  if (!getStatusTransitions(role)[from].includes(to)) {
    throw new ApiError('invalid_transition', `role ${role} cannot change status ${from} to ${to}`);
  }
}

function computeResolvedAt(report: LockedReport, to: ReportStatus, at: Date): Date | null {
  if (to === 'resolved') {
    return at;
  }
  return to === 'closed' ? report.resolvedAt : null;
}

async function applyStatusChange(
  transaction: Database,
  caller: User,
  report: LockedReport,
  { statusChangeId, to }: StatusChangeRequest,
): Promise<void> {
  const revision = report.revision + 1;
  const at = new Date();
  const statusChange = {
    reportId: report.id,
    id: statusChangeId,
    revision,
    fromStatus: report.status,
    toStatus: to,
    byId: caller.id,
    at,
  };
  await updateReportRow(transaction, report.id, {
    status: to,
    revision,
    updatedAt: at,
    resolvedAt: computeResolvedAt(report, to, at),
  });
  await insertStatusChange(transaction, statusChange);
  await enqueueStatusChangeEmails(transaction, statusChange);
}

export function changeStatus(
  { database }: Dependencies,
  caller: User,
  reportId: string,
  request: StatusChangeRequest,
): Promise<Report> {
  return database.transaction().execute(async (transaction) => {
    const lockedReport = await findReportForUpdate(transaction, caller, reportId);
    const storedChange = await findStatusChange(transaction, reportId, request.statusChangeId);
    if (storedChange?.byId === caller.id) {
      return getLockedReport(transaction, reportId);
    }
    const report = await requireReviewAccess(transaction, caller, reportId, lockedReport);
    if (storedChange) {
      throw new NotFoundError('status change', request.statusChangeId);
    }
    assertCurrentRevision(report, request.baseRevision);
    assertTransitionAllowed(caller, report.status, request.to);
    await applyStatusChange(transaction, caller, report, request);
    return getLockedReport(transaction, reportId);
  });
}

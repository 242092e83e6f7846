import type { Database } from '../database/connection.js';
import { REVIEWER_ROLES } from '../http/authenticate.js';
import { ApiError, NotFoundError } from '../http/errors.js';
import type { User } from '../users/users.schemas.js';
import type { LockedReport } from './reports.repository.js';
import { isDeletedByAuthor, isDeletedFromScope } from './tombstones.repository.js';

export function createDeletedError(reportId: string): ApiError {
  return new ApiError('gone', `report ${reportId} was deleted`);
}

/** Returns `report` if it exists and `caller` wrote it. */
export async function requireAuthorship<Row extends { authorId: string }>(
  database: Database,
  caller: User,
  reportId: string,
  report: Row | undefined,
): Promise<Row> {
  if (report?.authorId === caller.id) {
    return report;
  }
  const isDeleted = await isDeletedByAuthor(database, reportId, caller.id);
  throw isDeleted ? createDeletedError(reportId) : new NotFoundError('report', reportId);
}

/** Returns `report` if it exists and `caller` may comment on it and change its status. */
export async function requireReviewAccess(
  database: Database,
  caller: User,
  reportId: string,
  report: LockedReport | undefined,
): Promise<LockedReport> {
  if (!REVIEWER_ROLES.includes(caller.role)) {
    throw new ApiError('forbidden', `role ${caller.role} cannot review reports`);
  }
  if (report?.isInScope) {
    return report;
  }
  const isDeleted = await isDeletedFromScope(database, reportId, caller);
  throw isDeleted ? createDeletedError(reportId) : new NotFoundError('report', reportId);
}

export function assertCurrentRevision(report: LockedReport, baseRevision: number): void {
  if (baseRevision !== report.revision) {
    const message = `baseRevision ${baseRevision} differs from revision ${report.revision}`;
    throw new ApiError('report_changed', message);
  }
}

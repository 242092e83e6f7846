import type { Database } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError, NotFoundError } from '../http/errors.js';
import {
  cancelPhotoRemovals,
  reschedulePhotoRemovals,
  schedulePhotoRemovals,
} from '../photos/photoRemovals.repository.js';
import { computeExpiry, DAY_MS } from '../time.js';
import type { User } from '../users/users.schemas.js';
import { assertCurrentRevision, requireAuthorship } from './reportAccess.js';
import { buildContentColumns } from './reportContent.js';
import type { EditReportRequest } from './reportRequests.schemas.js';
import {
  deleteReportRow,
  findReportForUpdate,
  getReportFields,
  insertEdit,
  isEditStored,
  updateReportRow,
  type LockedReport,
} from './reports.repository.js';
import type { Report } from './reports.schemas.js';
import { getLockedReport } from './reports.service.js';
import { claimReportId, insertTombstone } from './tombstones.repository.js';

/** During this time, an edit can list a dropped photo again without uploading it again. */
const DROPPED_PHOTO_RETENTION_MS = 30 * DAY_MS;

function assertOpen({ id, status }: LockedReport): void {
  if (status !== 'open') {
    throw new ApiError('report_locked', `report ${id} has status ${status}; expected open`);
  }
}

async function applyEdit(
  transaction: Database,
  report: LockedReport,
  edit: EditReportRequest,
): Promise<void> {
  const isSameReference = (edit.reference || null) === report.reference;
  const defaultLabelValues = isSameReference ? report.labelValues : {};
  const columns = buildContentColumns(await getReportFields(transaction, report), {
    ...edit,
    labelValues: edit.labelValues ?? defaultLabelValues,
  });
  const revision = report.revision + 1;
  const at = new Date();
  await updateReportRow(transaction, report.id, { ...columns, revision, updatedAt: at });
  await insertEdit(transaction, { reportId: report.id, id: edit.editId, revision, at });

  const droppedPhotoIds = report.photoIds.filter((id) => !columns.photoIds.includes(id));
  const dueAt = computeExpiry(DROPPED_PHOTO_RETENTION_MS);
  await schedulePhotoRemovals(transaction, report.id, droppedPhotoIds, dueAt);
  await cancelPhotoRemovals(transaction, report.id, columns.photoIds);
}

export function editReport(
  { database }: Dependencies,
  caller: User,
  reportId: string,
  edit: EditReportRequest,
): Promise<Report> {
  return database.transaction().execute(async (transaction) => {
    const lockedReport = await findReportForUpdate(transaction, caller, reportId);
    const report = await requireAuthorship(transaction, caller, reportId, lockedReport);
    const isReplay = await isEditStored(transaction, reportId, edit.editId);
    if (!isReplay) {
      assertOpen(report);
      assertCurrentRevision(report, edit.baseRevision);
      await applyEdit(transaction, report, edit);
    }
    return getLockedReport(transaction, reportId);
  });
}

async function applyDelete(transaction: Database, report: LockedReport): Promise<void> {
  const dueAt = new Date();
  await deleteReportRow(transaction, report.id);
  // No edit can list a dropped photo again, so its retention ends too.
  await reschedulePhotoRemovals(transaction, report.id, dueAt);
  await schedulePhotoRemovals(transaction, report.id, report.photoIds, dueAt);
}

export function deleteReport(
  { database }: Dependencies,
  caller: User,
  reportId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await claimReportId(transaction, reportId, caller.id);
    const report = await findReportForUpdate(transaction, caller, reportId);
    if (report) {
      if (report.authorId !== caller.id) {
        throw new NotFoundError('report', reportId);
      }
      assertOpen(report);
      await applyDelete(transaction, report);
    }
    await insertTombstone(transaction, {
      reportId,
      authorId: caller.id,
      companyId: report?.companyId,
      siteId: report?.siteId,
    });
  });
}

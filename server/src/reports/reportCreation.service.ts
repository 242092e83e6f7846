import type { Database } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { NotFoundError } from '../http/errors.js';
import type { User } from '../users/users.schemas.js';
import { requireAuthorship } from './reportAccess.js';
import { buildContentColumns } from './reportContent.js';
import { findCreationContext, insertReport } from './reportCreation.repository.js';
import { findReportById } from './reportDetail.repository.js';
import type { CreateReportRequest } from './reportRequests.schemas.js';
import type { Report } from './reports.schemas.js';
import { computeReportTimes } from './reportTimes.js';

/** Returns undefined if the id is already used. */
async function storeNewReport(
  database: Database,
  author: User,
  reportId: string,
  request: CreateReportRequest,
): Promise<Report | undefined> {
  const { moduleId, moduleVersion, siteId } = request;
  const context = await findCreationContext(database, author, reportId, request);
  if (!context) {
    throw new NotFoundError(`moduleVersion ${moduleVersion} of module`, moduleId);
  }
  const { fields, moduleName, moduleIcon, siteName, versionCreatedAt, isIdUsed } = context;
  if (isIdUsed) {
    return undefined;
  }
  if (siteName === null) {
    throw new NotFoundError('site', siteId);
  }

  const { companyId, id: authorId, displayName: authorName } = author;
  const keys = { id: reportId, companyId, authorId, moduleId, moduleVersion, siteId };
  const content = buildContentColumns(fields, request);
  const times = computeReportTimes(request, versionCreatedAt);
  const row = await insertReport(database, { ...keys, ...content, ...times });
  if (!row) {
    return undefined;
  }
  // A new report has no history, so the most frequent write responds without another query.
  return {
    ...keys,
    ...times,
    updatedAt: times.receivedAt,
    reportNumber: row.reportNumber,
    status: row.status,
    revision: row.revision,
    moduleName,
    moduleIcon,
    siteName,
    authorName,
    fields,
    removedFieldIds: context.removedFieldIds,
    reference: content.reference,
    firstChoice: content.firstChoice,
    searchText: content.searchText,
    labelValues: row.labelValues,
    values: row.values,
    thumbnailPhotoId: null,
    photos: [],
    comments: [],
    statusChanges: [],
    edits: [],
  };
}

export async function createReport(
  { database }: Dependencies,
  caller: User,
  reportId: string,
  request: CreateReportRequest,
): Promise<{ report: Report; isCreated: boolean }> {
  const newReport = await storeNewReport(database, caller, reportId, request);
  if (newReport) {
    return { report: newReport, isCreated: true };
  }
  const storedReport = await findReportById(database, reportId);
  const report = await requireAuthorship(database, caller, reportId, storedReport);
  return { report, isCreated: false };
}

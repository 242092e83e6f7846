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

async function storeReportIfNew(
  database: Database,
  author: User,
  reportId: string,
  request: CreateReportRequest,
): Promise<boolean> {
  const { moduleId, moduleVersion, siteId } = request;
  const context = await findCreationContext(database, author, reportId, request);
  if (!context) {
    throw new NotFoundError(`moduleVersion ${moduleVersion} of module`, moduleId);
  }
  if (context.isIdUsed) {
    return false;
  }
  if (!context.isSiteAllowed) {
    throw new NotFoundError('site', siteId);
  }
  return insertReport(database, {
    id: reportId,
    companyId: author.companyId,
    authorId: author.id,
    moduleId,
    moduleVersion,
    siteId,
    ...buildContentColumns(context.fields, request),
    ...computeReportTimes(request, context.versionCreatedAt),
  });
}

export async function createReport(
  { database }: Dependencies,
  caller: User,
  reportId: string,
  request: CreateReportRequest,
): Promise<{ report: Report; isCreated: boolean }> {
  const isCreated = await storeReportIfNew(database, caller, reportId, request);
  const storedReport = await findReportById(database, reportId);
  const report = await requireAuthorship(database, caller, reportId, storedReport);
  return { report, isCreated };
}

import type { Database } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { NotFoundError } from '../http/errors.js';
import type { User } from '../users/users.schemas.js';
import { encodeCursor } from './reportCursor.js';
import { findReportById, findReportInScope } from './reportDetail.repository.js';
import type { ReportListQuery } from './reportFilters.schemas.js';
import { listReportSummaries } from './reportList.repository.js';
import type { Report, ReportPage } from './reports.schemas.js';

const PAGE_SIZE = 50;

export async function listReports(
  { database }: Dependencies,
  caller: User,
  query: ReportListQuery,
): Promise<ReportPage> {
  // The extra row tells whether another page exists.
  const summaries = await listReportSummaries(database, caller, query, PAGE_SIZE + 1);
  const items = summaries.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  const nextCursor = lastItem && summaries.length > PAGE_SIZE ? encodeCursor(lastItem) : null;
  return { items, nextCursor };
}

export async function getReport(
  { database }: Dependencies,
  caller: User,
  reportId: string,
): Promise<Report> {
  const report = await findReportInScope(database, caller, reportId);
  if (!report) {
    throw new NotFoundError('report', reportId);
  }
  return report;
}

/** Loads a report whose row `transaction` has locked, as the response to an authorized write. */
export async function getLockedReport(transaction: Database, reportId: string): Promise<Report> {
  const report = await findReportById(transaction, reportId);
  if (!report) {
    throw new Error(`report ${reportId} is not locked by this transaction`);
  }
  return report;
}

import { sql, type SqlBool } from 'kysely';
import type { Database } from '../database/connection.js';
import type { User } from '../users/users.schemas.js';
import { buildFilterCondition } from './reportFilters.js';
import type { ReportListQuery } from './reportFilters.schemas.js';
import type { ReportSummary } from './reports.schemas.js';

/** The columns of `ReportSummary`, for a query on `reports` with `SUMMARY_JOINS`. */
export const SUMMARY_COLUMNS = sql`
  reports.id, reports.report_number, reports.reference, reports.first_choice, reports.search_text,
  reports.status, reports.revision, reports.reported_at,
  reports.module_id, modules.name as module_name, modules.icon as module_icon,
  reports.site_id, sites.name as site_name,
  reports.author_id, authors.display_name as author_name,
  (
    select id from photos
    where report_id = reports.id and id = any(reports.photo_ids)
    order by array_position(reports.photo_ids, id)
    limit 1
  ) as thumbnail_photo_id`;

export const SUMMARY_JOINS = sql`
  join modules on modules.id = reports.module_id
  join sites on sites.id = reports.site_id
  join users as authors on authors.id = reports.author_id`;

export async function listReportSummaries(
  database: Database,
  user: User,
  { cursor, ...filters }: ReportListQuery,
  limit: number,
): Promise<ReportSummary[]> {
  const cursorCondition = cursor
    ? sql<SqlBool>`(reported_at, id) < (${cursor.reportedAt}, ${cursor.id})`
    : sql<SqlBool>`true`;
  const { rows } = await sql<ReportSummary>`
    select ${SUMMARY_COLUMNS}
    from (
      select * from reports
      where ${buildFilterCondition(user, filters)} and ${cursorCondition}
      order by reported_at desc, id desc
      limit ${limit}
    ) as reports
    ${SUMMARY_JOINS}
    order by reports.reported_at desc, reports.id desc
  `.execute(database);
  return rows;
}

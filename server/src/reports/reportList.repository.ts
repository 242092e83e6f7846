import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection.js';
import type { User } from '../users/users.schemas.js';
import { buildFilterCondition } from './reportFilters.js';
import type { ReportListQuery } from './reportFilters.schemas.js';
import type { ReportSummary } from './reports.schemas.js';

/**
 * The columns of `ReportSummary`, for a query on `reports` with `SUMMARY_JOINS`. The author comes
 * from a subquery, because a join with a page of reports is planned as a scan of every user.
 */
export const SUMMARY_COLUMNS = sql`
  reports.id, reports.report_number, reports.reference, reports.first_choice, reports.search_text,
  reports.status, reports.revision, reports.reported_at,
  reports.module_id, modules.name as module_name, modules.icon as module_icon,
  reports.site_id, sites.name as site_name,
  reports.author_id, (select display_name from users where id = reports.author_id) as author_name,
  (
    select id from photos
    where report_id = reports.id and id = any(reports.photo_ids)
    order by array_position(reports.photo_ids, id)
    limit 1
  ) as thumbnail_photo_id`;

export const SUMMARY_JOINS = sql`
  join modules on modules.id = reports.module_id
  join sites on sites.id = reports.site_id`;

const NEWEST_FIRST = sql`order by reports.reported_at desc, reports.id desc`;

function buildPageQuery(
  user: User,
  { cursor, ...filters }: ReportListQuery,
  limit: number,
): RawBuilder<unknown> {
  const cursorCondition = cursor
    ? sql`(reports.reported_at, reports.id) < (${cursor.reportedAt}, ${cursor.id})`
    : sql`true`;
  const condition = sql`${buildFilterCondition(user, filters)} and ${cursorCondition}`;
  if (user.role !== 'reviewer' || filters.site || filters.ref) {
    return sql`select * from reports where ${condition} ${NEWEST_FIRST} limit ${limit}`;
  }
  // No index is sorted across several sites, so each site supplies its own newest reports. Otherwise
  // sites without recent reports would be found by reading through those of all other sites.
  return sql`
    select reports.*
    from unnest(${user.siteIds}::uuid[]) as user_site_id, lateral (
      select * from reports
      where site_id = user_site_id and ${condition} ${NEWEST_FIRST} limit ${limit}
    ) as reports
    ${NEWEST_FIRST} limit ${limit}`;
}

export async function listReportSummaries(
  database: Database,
  user: User,
  query: ReportListQuery,
  limit: number,
): Promise<ReportSummary[]> {
  const { rows } = await sql<ReportSummary>`
    select ${SUMMARY_COLUMNS}
    from (${buildPageQuery(user, query, limit)}) as reports ${SUMMARY_JOINS}
    ${NEWEST_FIRST}
  `.execute(database);
  return rows;
}

import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Overview, StatusCounts } from './overview.schemas.js';

/** A condition on the `reports` table that includes the caller's scope. */
type ReportCondition = Expression<SqlBool>;

const COUNT_COLUMN = sql<number>`count(*)::integer`.as('count');

export interface QuarterHourCount {
  startsAt: Date;
  count: number;
}

export function countUnresolvedReports(
  database: Database,
  condition: ReportCondition,
): Promise<StatusCounts> {
  return database
    .selectFrom('reports')
    .select([
      sql<number>`count(*) filter (where status = 'open')::integer`.as('openCount'),
      sql<number>`count(*) filter (where status = 'in_progress')::integer`.as('inProgressCount'),
    ])
    .where(condition)
    .where('status', 'in', ['open', 'in_progress'])
    .executeTakeFirstOrThrow();
}

export async function findOldestOpenReport(
  database: Database,
  condition: ReportCondition,
): Promise<Overview['oldestOpenReport']> {
  const report = await database
    .selectFrom('reports')
    .select(['id', 'reportedAt'])
    .where(condition)
    .where('status', '=', 'open')
    .orderBy('reportedAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return report ?? null;
}

export async function computeMedianResolutionMs(
  database: Database,
  condition: ReportCondition,
): Promise<number | null> {
  const { medianMs } = await database
    .selectFrom('reports')
    .select(
      sql<number | null>`round(1000 * percentile_cont(0.5) within group (
        order by date_part('epoch', resolved_at - reported_at)
      ))`.as('medianMs'),
    )
    .where(condition)
    .executeTakeFirstOrThrow();
  return medianMs;
}

export function countReportsByQuarterHour(
  database: Database,
  condition: ReportCondition,
): Promise<QuarterHourCount[]> {
  return database
    .selectFrom('reports')
    .select([sql<Date>`date_bin('15 minutes', reported_at, 'epoch')`.as('startsAt'), COUNT_COLUMN])
    .where(condition)
    .groupBy('startsAt')
    .execute();
}

export function countReportsByModule(
  database: Database,
  condition: ReportCondition,
): Promise<Overview['modules']> {
  const counts = database
    .selectFrom('reports')
    .select(['moduleId', COUNT_COLUMN])
    .where(condition)
    .groupBy('moduleId');
  return database
    .selectFrom(counts.as('counts'))
    .innerJoin('modules', 'modules.id', 'counts.moduleId')
    .select(['moduleId', 'name', 'icon', 'count'])
    .orderBy('count', 'desc')
    .orderBy('name')
    .execute();
}

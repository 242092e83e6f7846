import type { Dependencies } from '../dependencies.js';
import type { Caller } from '../http/authenticate.js';
import { buildFilterCondition } from '../reports/reportFilters.js';
import { sumCountsByDay } from './dailyCounts.js';
import {
  computeMedianResolutionMs,
  countReportsByModule,
  countReportsByQuarterHour,
  countUnresolvedReports,
  findOldestOpenReport,
} from './overview.repository.js';
import type {
  Overview,
  OverviewQuery,
  StatusCounts,
  StatusCountsQuery,
} from './overview.schemas.js';

export function getStatusCounts(
  { database }: Dependencies,
  caller: Caller,
  query: StatusCountsQuery,
): Promise<StatusCounts> {
  return countUnresolvedReports(database, buildFilterCondition(caller, query));
}

export async function getOverview(
  { database }: Dependencies,
  caller: Caller,
  query: OverviewQuery,
): Promise<Overview> {
  const siteCondition = buildFilterCondition(caller, { site: query.site });
  const periodCondition = buildFilterCondition(caller, query);
  const [statusCounts, oldestOpenReport, medianResolutionMs, quarterHourCounts, modules] =
    await Promise.all([
      countUnresolvedReports(database, siteCondition),
      findOldestOpenReport(database, siteCondition),
      computeMedianResolutionMs(database, periodCondition),
      countReportsByQuarterHour(database, periodCondition),
      countReportsByModule(database, periodCondition),
    ]);
  const days = sumCountsByDay(quarterHourCounts, query);
  const totalCount = days.reduce((sum, day) => sum + day.count, 0);
  return { ...statusCounts, medianResolutionMs, oldestOpenReport, totalCount, days, modules };
}

import type {
  GetOverviewApiArg,
  Overview,
  Report,
  StatusCounts,
  User,
} from '../../src/api/generatedApi';
import type { FakeDatabase } from './FakeDatabase';
import { findReports } from './queries';

const HALF_DAY_MS = 12 * 60 * 60_000;

export function countStatuses(reports: Report[]): StatusCounts {
  return {
    openCount: reports.filter(({ status }) => status === 'open').length,
    inProgressCount: reports.filter(({ status }) => status === 'in_progress').length,
  };
}

function countByDay(
  reports: Report[],
  { from, to, timeZone = 'UTC' }: GetOverviewApiArg,
): Overview['days'] {
  // The Swedish locale formats dates as YYYY-MM-DD.
  const { format } = new Intl.DateTimeFormat('sv', { timeZone });
  const dates = new Set<string>();
  for (let timeMs = Date.parse(from); timeMs < Date.parse(to); timeMs += HALF_DAY_MS) {
    dates.add(format(timeMs));
  }
  const reportDates = reports.map(({ reportedAt }) => format(Date.parse(reportedAt)));
  return [...dates].map((date) => ({
    date,
    count: reportDates.filter((reportDate) => reportDate === date).length,
  }));
}

function countByModule(database: FakeDatabase, reports: Report[]): Overview['modules'] {
  return [...database.modules.values()]
    .map(({ id, name, icon }) => ({
      moduleId: id,
      name,
      icon,
      count: reports.filter(({ moduleId }) => moduleId === id).length,
    }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

function computeMedianResolutionMs(reports: Report[]): number | null {
  const durationsMs = reports
    .flatMap(({ statusChanges, reportedAt }) => {
      const resolution = statusChanges.findLast(({ to }) => to === 'resolved');
      return resolution ? Date.parse(resolution.at) - Date.parse(reportedAt) : [];
    })
    .sort((first, second) => first - second);
  return durationsMs[Math.floor(durationsMs.length / 2)] ?? null;
}

export function buildOverview(
  database: FakeDatabase,
  user: User,
  query: GetOverviewApiArg,
): Overview {
  const allReports = findReports(database, user, { site: query.site });
  const periodReports = findReports(database, user, query);
  return {
    ...countStatuses(allReports),
    medianResolutionMs: computeMedianResolutionMs(periodReports),
    oldestOpenReport: allReports.findLast(({ status }) => status === 'open') ?? null,
    totalCount: periodReports.length,
    days: countByDay(periodReports, query),
    modules: countByModule(database, periodReports),
  };
}

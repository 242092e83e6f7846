import type { Bootstrap, ListReportsApiArg, Report, User } from '../../src/api/generatedApi';
import { getOrThrow } from './ApiError';
import type { FakeDatabase } from './FakeDatabase';
import { getStatusTransitions } from './reportRules';

function hasSite(user: User, siteId: string): boolean {
  return user.role === 'admin' || user.siteIds.includes(siteId);
}

export function isInScope(user: User, report: Report): boolean {
  return user.role === 'operator' ? report.authorId === user.id : hasSite(user, report.siteId);
}

function matchesFilters(report: Report, filters: ListReportsApiArg): boolean {
  const { site, module, status, from, to, ref = '' } = filters;
  return (
    (!site || report.siteId === site) &&
    (!module || report.moduleId === module) &&
    (!status || report.status === status) &&
    (!from || report.reportedAt >= from) &&
    (!to || report.reportedAt < to) &&
    (report.searchText.includes(ref.toLowerCase()) || ref === `#${report.reportNumber}`)
  );
}

export function getSortKey({ reportedAt, id }: Report): string {
  return `${reportedAt}_${id}`;
}

/** Returns the matching reports that `user` may read, newest first. */
export function findReports(
  database: FakeDatabase,
  user: User,
  filters: ListReportsApiArg,
): Report[] {
  return database
    .listReports()
    .filter((report) => isInScope(user, report) && matchesFilters(report, filters))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}

export function buildBootstrap(database: FakeDatabase, user: User): Bootstrap {
  return {
    user,
    company: database.company,
    sites: [...database.sites.values()].filter(({ id }) => hasSite(user, id)),
    modules: [...database.modules.values()],
    preferences: getOrThrow(database.preferencesByUserId, user.id),
    statusTransitions: getStatusTransitions(user.role),
  };
}

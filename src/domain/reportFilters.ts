import type { ReportFilters } from '../api/api';
import type { LocalReportSummary } from './report';

export const NO_FILTERS: ReportFilters = {};

export function hasFilters(filters: ReportFilters): boolean {
  return Object.values(filters).some(Boolean);
}

function matchesSearch(report: LocalReportSummary, search: string): boolean {
  const text = search.trim().toLowerCase();
  return text === `#${report.reportNumber}` || report.searchText.includes(text);
}

/** The server's list filters, for the reports that are on the phone. */
export function matchesFilters(report: LocalReportSummary, filters: ReportFilters): boolean {
  const { site, module, status, from, to, ref } = filters;
  return (
    (!site || report.siteId === site) &&
    (!module || report.moduleId === module) &&
    (!status || report.status === status) &&
    (!from || report.reportedAt >= from) &&
    (!to || report.reportedAt < to) &&
    (!ref || matchesSearch(report, ref))
  );
}

import type { ReportFilters } from '../api/api';
import { parseScan } from './barcode/parseScan';
import { MAX_TEXT_LENGTH, type LocalReportSummary } from './report';
import { foldCase } from './text';

const REPORT_NUMBER_SEARCH = /^#\s*(\d+)$/;

export const NO_FILTERS: ReportFilters = {};

export function hasFilters(filters: ReportFilters): boolean {
  return Object.values(filters).some(Boolean);
}

/** Returns the `ref` filter for typed or scanned input. A GS1 code gives its best identifier. */
export function parseSearchTerm(input: string): string | undefined {
  // The server rejects a longer term, and no stored value is longer.
  return [...parseScan(input).reference].slice(0, MAX_TEXT_LENGTH).join('') || undefined;
}

/** True when other filters may hide reports that match the search. */
export function isSearchNarrowed({ ref, ...otherFilters }: ReportFilters): boolean {
  return Boolean(ref) && hasFilters(otherFilters);
}

function matchesSearch(report: LocalReportSummary, search: string): boolean {
  const text = foldCase(search.trim());
  const searchedNumber = Number(REPORT_NUMBER_SEARCH.exec(text)?.[1]);
  return searchedNumber === report.reportNumber || report.searchText.includes(text);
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

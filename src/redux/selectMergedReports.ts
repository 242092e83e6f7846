import { createSelector } from '@reduxjs/toolkit';
import { pickNewerReport, type LocalReportSummary } from '../domain/report';
import { applyQueuedChanges } from '../outbox/recordState';
import type { ReportList } from './cacheSlice';
import type { AppState } from './store';

function compareNewestFirst(first: LocalReportSummary, second: LocalReportSummary): number {
  if (first.reportedAt === second.reportedAt) {
    return first.id < second.id ? 1 : -1;
  }
  return first.reportedAt < second.reportedAt ? 1 : -1;
}

/** Merges a server list with the reports on the phone: one row per id, newest first. */
export const selectMergedReports = createSelector(
  (_state: AppState, list: ReportList | null) => list,
  (state: AppState) => state.cache.recentReports,
  (state: AppState) => state.cache.deletedReportIds,
  (state: AppState) => state.outbox.recordsByReportId,
  (list, recentReports, deletedReportIds, recordsByReportId): LocalReportSummary[] => {
    const reportsById = new Map<string, LocalReportSummary>(
      list?.items.map((item) => [item.id, item]),
    );
    function addReport(report: LocalReportSummary): void {
      reportsById.set(report.id, pickNewerReport(report, reportsById.get(report.id)));
    }

    for (const { report, cachedAtMs } of recentReports) {
      if (!list || cachedAtMs >= list.requestedAtMs) {
        addReport(report);
      }
    }
    for (const reportId of deletedReportIds) {
      reportsById.delete(reportId);
    }
    for (const { report, items, isDeleted } of Object.values(recordsByReportId)) {
      if (isDeleted) {
        reportsById.delete(report.id);
      } else {
        addReport(applyQueuedChanges(report, items));
      }
    }
    return [...reportsById.values()].sort(compareNewestFirst);
  },
);

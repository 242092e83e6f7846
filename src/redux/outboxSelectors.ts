import { createSelector } from '@reduxjs/toolkit';
import { findRecordFailure } from '../outbox/recordState';
import type { AppState } from './store';

export interface OutboxSummary {
  /** Counts reports, failed ones included. */
  unsentCount: number;
  hasFailure: boolean;
  oldestQueuedAt: string | undefined;
}

export const selectOutboxSummary = createSelector(
  (state: AppState) => state.outbox.recordsByReportId,
  (recordsByReportId): OutboxSummary => {
    const records = Object.values(recordsByReportId);
    return {
      unsentCount: records.length,
      hasFailure: records.some(findRecordFailure),
      oldestQueuedAt: records.map(({ items }) => items[0]?.queuedAt).sort()[0],
    };
  },
);

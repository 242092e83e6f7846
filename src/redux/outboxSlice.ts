import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { SyncActivity } from '../outbox/OutboxProcessor';
import type { OutboxRecord } from '../outbox/records';
import { sessionEnded, sessionStarted } from './sessionSlice';

/** A read-only mirror of `RecordStore`. */
interface OutboxState {
  recordsByReportId: Record<string, OutboxRecord>;
  activity: SyncActivity | null;
  unreadableCount: number;
}

interface RecordRemoval {
  record: OutboxRecord;
  removedAtMs: number;
}

export const recordChanged = createAction<OutboxRecord>('outbox/recordChanged');
export const recordRemoved = createAction<RecordRemoval>('outbox/recordRemoved');
export const activityChanged = createAction<SyncActivity | null>('outbox/activityChanged');

const initialState: OutboxState = { recordsByReportId: {}, activity: null, unreadableCount: 0 };

/**
 * A plain reducer, because Immer in `createSlice` freezes every record deeply at launch and visits
 * every record on each change, which is most of the cost of a long queue.
 */
export function outboxReducer(
  state: OutboxState = initialState,
  action: UnknownAction,
): OutboxState {
  if (recordChanged.match(action)) {
    const record = action.payload;
    const recordsByReportId = { ...state.recordsByReportId, [record.report.id]: record };
    return { ...state, recordsByReportId };
  }
  if (recordRemoved.match(action)) {
    const recordsByReportId = { ...state.recordsByReportId };
    delete recordsByReportId[action.payload.record.report.id];
    return { ...state, recordsByReportId };
  }
  if (activityChanged.match(action)) {
    return { ...state, activity: action.payload };
  }
  if (sessionStarted.match(action)) {
    const { records, unreadableCount } = action.payload;
    const entries = records.map((record) => [record.report.id, record]);
    return { recordsByReportId: Object.fromEntries(entries), activity: null, unreadableCount };
  }
  return sessionEnded.match(action) ? initialState : state;
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncActivity } from '../outbox/OutboxProcessor';
import type { OutboxRecord } from '../outbox/records';
import { sessionEnded, sessionStarted } from './sessionSlice';

/** A read-only mirror of `RecordStore`. */
interface OutboxState {
  recordsByReportId: Record<string, OutboxRecord>;
  activity: SyncActivity | null;
  unreadableCount: number;
}

const initialState: OutboxState = { recordsByReportId: {}, activity: null, unreadableCount: 0 };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    recordChanged(state, { payload }: PayloadAction<OutboxRecord>) {
      state.recordsByReportId[payload.report.id] = payload;
    },
    recordRemoved(
      state,
      { payload }: PayloadAction<{ record: OutboxRecord; removedAtMs: number }>,
    ) {
      delete state.recordsByReportId[payload.record.report.id];
    },
    activityChanged(state, { payload }: PayloadAction<SyncActivity | null>) {
      state.activity = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload: { records, unreadableCount } }) => ({
        recordsByReportId: Object.fromEntries(records.map((record) => [record.report.id, record])),
        activity: null,
        unreadableCount,
      }))
      .addCase(sessionEnded, () => initialState),
});

export const { recordChanged, recordRemoved, activityChanged } = outboxSlice.actions;

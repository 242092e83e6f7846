import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api, type ReportFilters } from '../api/api';
import type { Bootstrap, ReportSummary, User } from '../api/generatedApi';
import { pickNewerReport, type LocalReport } from '../domain/report';
import { hasFilters } from '../domain/reportFilters';
import { recordRemoved } from './outboxSlice';
import { sessionEnded, sessionStarted } from './sessionSlice';

const MAX_CACHED_LIST_ITEMS = 200;
const MAX_RECENT_REPORTS = 30;
const MAX_DELETED_REPORT_IDS = 100;

export interface ReportList {
  items: ReportSummary[];
  /** When the request started, so a report acknowledged later may be missing from `items`. */
  requestedAtMs: number;
}

export interface RecentReport {
  report: LocalReport;
  cachedAtMs: number;
}

/** The signed-in user's replaceable data. Each property is stored under its own key. */
export interface CacheState {
  bootstrap: Bootstrap | null;
  list: ReportList | null;
  /** Opened and acknowledged reports, latest first. */
  recentReports: RecentReport[];
  /** Hides deleted reports that an older list still contains. */
  deletedReportIds: string[];
  lastSiteId: string | null;
  lastSyncAtMs: number | null;
}

const initialState: CacheState = {
  bootstrap: null,
  list: null,
  recentReports: [],
  deletedReportIds: [],
  lastSiteId: null,
  lastSyncAtMs: null,
};

export function getScopeKey(user: User): string {
  return [user.role, ...user.siteIds].join();
}

function removeRecentReport(state: CacheState, reportId: string): void {
  state.recentReports = state.recentReports.filter(({ report }) => report.id !== reportId);
}

function addRecentReport(state: CacheState, { report, cachedAtMs }: RecentReport): void {
  const cached = state.recentReports.find((recent) => recent.report.id === report.id);
  removeRecentReport(state, report.id);
  state.recentReports.unshift({ report: pickNewerReport(report, cached?.report), cachedAtMs });
  state.recentReports.splice(MAX_RECENT_REPORTS);
}

export function joinPages(pages: ReportList[]): ReportList {
  return {
    items: pages.flatMap((page) => page.items),
    requestedAtMs: pages[0]?.requestedAtMs ?? 0,
  };
}

// A filtered list adds to the cache, so that a search with no result does not empty it.
function cacheList(state: CacheState, list: ReportList, filters: ReportFilters): void {
  const receivedIds = new Set(list.items.map(({ id }) => id));
  const earlierItems = hasFilters(filters) ? (state.list?.items ?? []) : [];
  const items = [...list.items, ...earlierItems.filter(({ id }) => !receivedIds.has(id))];
  state.list = { ...list, items: items.slice(0, MAX_CACHED_LIST_ITEMS) };
}

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    siteSelected(state, { payload }: PayloadAction<string>) {
      state.lastSiteId = payload;
    },
    itemAcknowledged(state, { payload: acknowledgedAtMs }: PayloadAction<number>) {
      state.lastSyncAtMs = acknowledgedAtMs;
    },
    scopeChanged(state) {
      state.list = null;
      state.recentReports = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({ ...initialState, ...payload.cache }))
      .addCase(sessionEnded, () => initialState)
      .addCase(recordRemoved, (state, { payload: { record, removedAtMs } }) => {
        if (record.isDeleted) {
          removeRecentReport(state, record.report.id);
          state.deletedReportIds.unshift(record.report.id);
          state.deletedReportIds.splice(MAX_DELETED_REPORT_IDS);
        } else {
          addRecentReport(state, { report: record.report, cachedAtMs: removedAtMs });
        }
      })
      .addMatcher(api.endpoints.getBootstrap.matchFulfilled, (state, { payload, meta }) => {
        // Offline capture depends on this value, so JSON from a proxy must never replace it.
        if (state.bootstrap && payload?.user?.id === state.bootstrap.user.id) {
          state.bootstrap = payload;
          state.lastSyncAtMs = meta.fulfilledTimeStamp;
        }
      })
      .addMatcher(api.endpoints.listReportPages.matchFulfilled, (state, { payload, meta }) => {
        cacheList(state, joinPages(payload.pages), meta.arg.originalArgs);
      })
      .addMatcher(api.endpoints.getReport.matchFulfilled, (state, { payload, meta }) => {
        addRecentReport(state, { report: payload, cachedAtMs: meta.fulfilledTimeStamp });
      })
      .addMatcher(api.endpoints.getReport.matchRejected, (state, { payload, meta }) => {
        if (payload?.code === 'not_found' || payload?.code === 'gone') {
          removeRecentReport(state, meta.arg.originalArgs.id);
        }
      }),
});

export const { siteSelected, itemAcknowledged, scopeChanged } = cacheSlice.actions;

import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api, type ReportFilters } from '../api/api';
import type { Bootstrap, Overview, ReportSummary, StatusCounts, User } from '../api/generatedApi';
import { pickNewerReport, type LocalReport } from '../domain/report';
import { hasFilters } from '../domain/reportFilters';
import { recordRemoved } from './outboxSlice';
import { sessionEnded, sessionStarted } from './sessionSlice';

const MAX_CACHED_LIST_ITEMS = 200;
export const MAX_RECENT_REPORTS = 30;
const MAX_DELETED_REPORT_IDS = 100;
const MAX_CACHED_OVERVIEWS = 12;

export const ALL_SITES_KEY = 'all';

export interface ReportList {
  items: ReportSummary[];
  /** When the request started, so a report acknowledged later may be missing from `items`. */
  requestedAtMs: number;
}

export interface RecentReport {
  report: LocalReport;
  cachedAtMs: number;
}

export interface CachedOverview {
  /** Absent for all sites. */
  siteId?: string;
  overview: Overview;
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
  /** One per site and period length, latest first. */
  overviews: CachedOverview[];
  /** By site id or `ALL_SITES_KEY`. */
  statusCountsBySite: Record<string, StatusCounts>;
  isEmailHintDismissed: boolean;
  lastSiteId: string | null;
  lastSyncAtMs: number | null;
}

const initialState: CacheState = {
  bootstrap: null,
  list: null,
  recentReports: [],
  deletedReportIds: [],
  overviews: [],
  statusCountsBySite: {},
  isEmailHintDismissed: false,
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
  const earlierList = hasFilters(filters) ? state.list : null;
  const earlierItems = earlierList?.items.filter(({ id }) => !receivedIds.has(id)) ?? [];
  state.list = {
    items: [...list.items, ...earlierItems].slice(0, MAX_CACHED_LIST_ITEMS),
    // The combined list is only as current as its oldest part.
    requestedAtMs: (earlierList ?? list).requestedAtMs,
  };
}

/** Matches the period by its length, so that yesterday's figures are still found offline. */
export function findCachedOverview(
  { overviews }: CacheState,
  siteId: string | undefined,
  dayCount: number,
): CachedOverview | undefined {
  return overviews.find(
    (cached) => cached.siteId === siteId && cached.overview.days.length === dayCount,
  );
}

function cacheOverview(state: CacheState, latest: CachedOverview): void {
  const replaced = findCachedOverview(state, latest.siteId, latest.overview.days.length);
  const others = state.overviews.filter((cached) => cached !== replaced);
  state.overviews = [latest, ...others].slice(0, MAX_CACHED_OVERVIEWS);
}

const isPreferenceUpdate = isAnyOf(
  api.endpoints.updateSubscriptions.matchFulfilled,
  api.endpoints.updateStatusEmails.matchFulfilled,
);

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
    emailHintDismissed(state) {
      state.isEmailHintDismissed = true;
    },
    scopeChanged(state) {
      state.list = null;
      state.recentReports = [];
      state.overviews = [];
      state.statusCountsBySite = {};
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
      .addMatcher(isPreferenceUpdate, (state, { payload }) => {
        if (state.bootstrap && payload?.subscriptions) {
          state.bootstrap.preferences = payload;
        }
      })
      .addMatcher(api.endpoints.getOverview.matchFulfilled, (state, { payload, meta }) => {
        const siteId = meta.arg.originalArgs.site;
        cacheOverview(state, { siteId, overview: payload, cachedAtMs: meta.fulfilledTimeStamp });
      })
      .addMatcher(api.endpoints.getStatusCounts.matchFulfilled, (state, { payload, meta }) => {
        state.statusCountsBySite[meta.arg.originalArgs.site ?? ALL_SITES_KEY] = payload;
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

export const { siteSelected, itemAcknowledged, emailHintDismissed, scopeChanged } =
  cacheSlice.actions;

import { useMemo } from 'react';
import { api, type ReportFilters } from '../api/api';
import type { LocalReportSummary } from '../domain/report';
import { matchesFilters } from '../domain/reportFilters';
import { joinPages } from '../redux/cacheSlice';
import { useAppSelector } from '../redux/hooks';
import { selectMergedReports } from '../redux/selectMergedReports';
import { usePollingOptions, useRefetchOnScreenFocus } from './useAutoRefresh';

export interface ReportListState {
  reports: LocalReportSummary[];
  /** Neither the server nor the cache has answered for these filters yet. */
  isLoading: boolean;
  isLoadingMore: boolean;
  isFetching: boolean;
  error: unknown;
  /** The age of the data, when it could not be refreshed. */
  staleDataTimeMs: number | undefined;
  refetchList(): unknown;
  loadMore(): void;
}

/** The server's list, or the cached one, merged with the reports on the phone. */
export function useReportList(filters: ReportFilters): ReportListState {
  const {
    currentData,
    error,
    isFetching,
    isFetchingNextPage,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = api.useListReportPagesInfiniteQuery(filters, usePollingOptions());
  useRefetchOnScreenFocus(refetch);

  const isConnected = useAppSelector((state) => state.device.isConnected);
  const cachedList = useAppSelector((state) => state.cache.list);
  const serverList = useMemo(() => currentData && joinPages(currentData.pages), [currentData]);
  const list = serverList ?? cachedList;
  const mergedReports = useAppSelector((state) => selectMergedReports(state, list));
  const reports = useMemo(() => {
    // The server has already matched its own rows, by rules that may be wider than ours.
    const serverIds = new Set(serverList?.items.map(({ id }) => id));
    return mergedReports.filter(
      (report) => serverIds.has(report.id) || matchesFilters(report, filters),
    );
  }, [mergedReports, serverList, filters]);

  const isStale = !isConnected || error !== undefined;
  return {
    reports,
    isLoading: !serverList && !error && (isConnected || !cachedList),
    isLoadingMore: isFetchingNextPage,
    isFetching,
    error,
    staleDataTimeMs: isStale ? list?.requestedAtMs : undefined,
    refetchList: () => refetch(),
    loadMore() {
      if (hasNextPage && !isFetching) {
        void fetchNextPage();
      }
    },
  };
}

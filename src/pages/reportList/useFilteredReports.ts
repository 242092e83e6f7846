import { api, type ReportFilters } from '../../api/api';
import type { StatusCounts } from '../../api/generatedApi';
import { usePollingOptions, useRefetchOnScreenFocus } from '../../hooks/useAutoRefresh';
import { useReportList, type ReportListState } from '../../hooks/useReportList';
import { ALL_SITES_KEY } from '../../redux/cacheSlice';
import { useAppSelector } from '../../redux/hooks';
import { useReportFilters, type ReportFiltersState } from './useReportFilters';

interface FilteredReports {
  filterState: ReportFiltersState;
  list: ReportListState;
  /** Of the filtered site. The other filters do not apply. */
  statusCounts: StatusCounts | undefined;
}

export function useFilteredReports(requestedFilters: ReportFilters): FilteredReports {
  const filterState = useReportFilters(requestedFilters);
  const list = useReportList(filterState.filters);

  const { site } = filterState.filters;
  const { refetch: refetchCounts } = api.useGetStatusCountsQuery({ site }, usePollingOptions());
  useRefetchOnScreenFocus(refetchCounts);
  const statusCounts = useAppSelector(
    (state) => state.cache.statusCountsBySite[site ?? ALL_SITES_KEY],
  );

  return {
    filterState,
    list: { ...list, refetchList: () => Promise.all([list.refetchList(), refetchCounts()]) },
    statusCounts,
  };
}

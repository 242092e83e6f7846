import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { api, type ReportFilters } from '../../api/api';
import type { Overview } from '../../api/generatedApi';
import { createRecentRange } from '../../domain/dateRange';
import { usePollingOptions, useRefetchOnScreenFocus } from '../../hooks/useAutoRefresh';
import { findCachedOverview } from '../../redux/cacheSlice';
import { useAppSelector } from '../../redux/hooks';
import type { TabScreenProps } from '../../routes/paramLists';
import { useBootstrap } from '../../services/contexts';
import { getDeviceTimeZone } from '../../services/deviceLocale';

const DEFAULT_DAY_COUNT = 14;

interface OverviewState {
  /** Undefined for all sites. */
  siteId: string | undefined;
  dayCount: number;
  overview: Overview | undefined;
  error: unknown;
  isFetching: boolean;
  /** The age of the data, when it could not be refreshed. */
  staleDataTimeMs: number | undefined;
  selectSite(siteId: string | undefined): void;
  selectDayCount(dayCount: number): void;
  refetchOverview(): unknown;
  /** Opens the report list with `filters` and the selected site. */
  openList(filters: ReportFilters): void;
}

export function useOverview(): OverviewState {
  const navigation = useNavigation<TabScreenProps<'Overview'>['navigation']>();
  const [selectedSiteId, selectSite] = useState<string>();
  const [dayCount, selectDayCount] = useState(DEFAULT_DAY_COUNT);
  // The selected site may since have been deleted or unassigned.
  const siteId = useBootstrap().sites.find(({ id }) => id === selectedSiteId)?.id;

  const { currentData, error, isFetching, refetch } = api.useGetOverviewQuery(
    { site: siteId, ...createRecentRange(dayCount), timeZone: getDeviceTimeZone() },
    usePollingOptions(),
  );
  useRefetchOnScreenFocus(refetch);
  const cached = useAppSelector((state) => findCachedOverview(state.cache, siteId, dayCount));
  const isConnected = useAppSelector((state) => state.device.isConnected);

  return {
    siteId,
    dayCount,
    overview: currentData ?? cached?.overview,
    error,
    isFetching,
    staleDataTimeMs: error || !isConnected ? cached?.cachedAtMs : undefined,
    selectSite,
    selectDayCount,
    refetchOverview: refetch,
    openList: (filters) =>
      navigation.navigate('Reports', { filters: { ...filters, site: siteId } }),
  };
}

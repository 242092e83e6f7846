import type { ReactNode } from 'react';
import { StaleDataBanner } from '../../components/Banner';
import { ErrorState } from '../../components/EmptyState';
import { SiteFilter } from '../../components/FilterSelect';
import { TabHeader } from '../../components/Header';
import { NoSiteScreen, useIsWaitingForSite } from '../../components/NoSiteScreen';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Select } from '../../components/Select';
import { ChipTrigger, SubtitleTrigger } from '../../components/SelectTrigger';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useBootstrap } from '../../services/contexts';
import { OverviewContent } from './components/OverviewContent';
import { OverviewSkeleton } from './components/OverviewSkeleton';
import { useOverview } from './useOverview';

const PERIOD_OPTIONS = [7, 14, 30, 90].map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

export function OverviewScreen(): ReactNode {
  const { sites, company } = useBootstrap();
  const isWaitingForSite = useIsWaitingForSite();
  const state = useOverview();
  const { overview, error, staleDataTimeMs, refetchOverview } = state;
  const { refreshControl } = usePullToRefresh(refetchOverview);

  function renderContent(): ReactNode {
    if (overview) {
      return <OverviewContent overview={overview} onOpenList={state.openList} />;
    }
    if (error) {
      return <ErrorState error={error} isRetrying={state.isFetching} onRetry={refetchOverview} />;
    }
    return <OverviewSkeleton />;
  }

  if (isWaitingForSite) {
    return <NoSiteScreen title="Overview" />;
  }
  const siteFilter = (
    <SiteFilter
      trigger={SubtitleTrigger}
      placeholder="All sites"
      value={state.siteId}
      onChange={state.selectSite}
    />
  );
  const periodSelect = (
    <Select
      label="Period"
      trigger={ChipTrigger}
      options={PERIOD_OPTIONS}
      value={state.dayCount}
      onChange={state.selectDayCount}
    />
  );
  return (
    <Screen
      header={
        <TabHeader
          title="Overview"
          subtitle={sites.length > 1 ? siteFilter : (sites[0]?.name ?? company.name)}
          trailing={periodSelect}
        />
      }
    >
      <ScreenScrollView refreshControl={refreshControl}>
        {staleDataTimeMs !== undefined && (
          <StaleDataBanner dataTimeMs={staleDataTimeMs} error={error} />
        )}
        {renderContent()}
      </ScreenScrollView>
    </Screen>
  );
}

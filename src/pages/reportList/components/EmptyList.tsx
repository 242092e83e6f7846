import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import SearchStatus from 'iconsax-react-nativejs/dist/cjs/SearchStatus';
import type { ReactNode } from 'react';
import type { ReportFilters } from '../../../api/api';
import { EmptyState } from '../../../components/EmptyState';
import { SetupNeededState, useNeedsSetup } from '../../../components/SetupNeededState';
import { hasFilters, isSearchNarrowed } from '../../../domain/reportFilters';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { ReportListState } from '../../../hooks/useReportList';

interface EmptyListProps {
  list: ReportListState;
  filters: ReportFilters;
  onClearFilters(): void;
}

function getNoMatchMessage(list: ReportListState, filters: ReportFilters): string {
  if (list.staleDataTimeMs !== undefined) {
    return 'Only saved data was searched. There may be more once you are connected.';
  }
  if (isSearchNarrowed(filters)) {
    return 'Try another reference, or fewer filters.';
  }
  return filters.ref
    ? 'Try part of a pallet, lot or order number, or a report number like #1042.'
    : 'Try fewer filters, or other dates.';
}

export function EmptyList({ list, filters, onClearFilters }: EmptyListProps): ReactNode {
  const needsSetup = useNeedsSetup();
  const { refreshData, isRefreshing } = usePullToRefresh(list.refetchList);
  if (hasFilters(filters)) {
    return (
      <EmptyState
        icon={SearchStatus}
        tone="gray"
        title="No reports match"
        message={getNoMatchMessage(list, filters)}
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    );
  }
  if (needsSetup) {
    return <SetupNeededState title="No reports yet" />;
  }
  return (
    <EmptyState
      icon={DocumentText}
      title="No reports yet"
      message="Reports appear here as soon as operators send them."
      action={{ label: 'Refresh', isBusy: isRefreshing, onPress: refreshData }}
    />
  );
}

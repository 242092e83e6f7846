import Buildings from 'iconsax-react-nativejs/dist/cjs/Buildings';
import type { ReactNode } from 'react';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { EmptyState } from './EmptyState';

export function NoSiteState(): ReactNode {
  const { refreshData, isRefreshing } = usePullToRefresh();
  return (
    <EmptyState
      icon={Buildings}
      title="No site yet, ask your administrator"
      message="Floortag is ready as soon as you are added to a site."
      action={{ label: 'Refresh', isBusy: isRefreshing, onPress: refreshData }}
    />
  );
}

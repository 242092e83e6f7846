import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { refreshBootstrap } from '../services/bootstrapSubscription';
import { useRuntime } from '../services/contexts';
import { useTheme } from '../theme/useTheme';
import { useAsyncAction } from './useAsyncAction';

interface PullToRefresh {
  refreshControl: ReactElement<RefreshControlProps>;
  isRefreshing: boolean;
  refreshData(): Promise<void>;
}

/** Refreshes the bootstrap, together with the screen's own data. */
export function usePullToRefresh(refreshScreenData?: () => unknown): PullToRefresh {
  const { store } = useRuntime();
  const { colors } = useTheme();
  const [refreshData, isRefreshing] = useAsyncAction(async () => {
    await Promise.all([refreshBootstrap(store), refreshScreenData?.()]);
  });
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.secondaryText}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      onRefresh={refreshData}
    />
  );
  return { refreshControl, isRefreshing, refreshData };
}

import { formatCount } from '../domain/text';
import { selectOutboxSummary } from '../redux/outboxSelectors';
import { refreshBootstrap } from '../services/bootstrapSubscription';
import { useRuntime, useUserSession } from '../services/contexts';
import { showToast } from '../services/showToast';
import { useAsyncAction } from './useAsyncAction';

export function useSyncNow(): [syncNow: () => Promise<void>, isSyncing: boolean] {
  const { store } = useRuntime();
  const { processor } = useUserSession();
  return useAsyncAction(async () => {
    await Promise.all([processor.processOutbox('manual'), refreshBootstrap(store)]);
    const state = store.getState();
    if (state.session.status !== 'signedIn') {
      return;
    }
    const { unsentCount } = selectOutboxSummary(state);
    if (unsentCount === 0) {
      showToast({ kind: 'success', title: 'Everything is sent' });
    } else {
      showToast({
        kind: 'warning',
        title: `Could not send ${formatCount(unsentCount, 'report')}`,
        detail: 'Still saved on this phone.',
      });
    }
  });
}

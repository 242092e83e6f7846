import { api } from '../api/api';
import { getScopeKey, scopeChanged } from '../redux/cacheSlice';
import { watchState, type AppStore } from '../redux/store';

/**
 * Fetches the bootstrap now, and through the subscription on foreground and reconnect. A change of
 * role or sites clears the reports of the former scope. Returns the function that unsubscribes.
 */
export function subscribeToBootstrap(store: AppStore): () => void {
  let query = store.dispatch(api.endpoints.getBootstrap.initiate());
  const unsubscribeScope = watchState(
    store,
    ({ cache }) => cache.bootstrap && getScopeKey(cache.bootstrap.user),
    () => {
      store.dispatch(scopeChanged());
      store.dispatch(api.util.resetApiState());
      query = store.dispatch(api.endpoints.getBootstrap.initiate());
    },
  );
  return () => {
    unsubscribeScope();
    query.unsubscribe();
  };
}

export async function refreshBootstrap(store: AppStore): Promise<void> {
  await store.dispatch(
    api.endpoints.getBootstrap.initiate(undefined, { subscribe: false, forceRefetch: true }),
  );
}

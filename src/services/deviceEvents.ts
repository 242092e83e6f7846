import { AppState } from 'react-native';
import { api } from '../api/api';
import type { DeviceEvents } from '../outbox/syncTriggers';
import { watchState, type AppStore } from '../redux/store';
import type { NetworkMonitor } from './adapters';

/** Reports connectivity and focus to RTK Query, which then refetches the subscribed queries. */
export function reportDeviceState(store: AppStore, network: NetworkMonitor): () => void {
  const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;
  const unsubscribeNetwork = network.subscribe((isConnected) => {
    if (isConnected !== store.getState().device.isConnected) {
      store.dispatch(isConnected ? onOnline() : onOffline());
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    store.dispatch(status === 'active' ? onFocus() : onFocusLost());
  });
  return () => {
    unsubscribeNetwork();
    appStateSubscription.remove();
  };
}

export function createDeviceEvents(store: AppStore): DeviceEvents {
  return {
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
    onReconnect: (listener) =>
      watchState(
        store,
        (state) => state.device.isConnected,
        (isConnected) => {
          if (isConnected) {
            listener();
          }
        },
      ),
  };
}

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/adapters';
import { logWarning } from '../services/logWarning';

/** Both platforms report an `unknown` network as disconnected, although a request may succeed. */
function isPossiblyConnected({ type, isConnected }: NetInfoState): boolean {
  return type === 'unknown' || isConnected;
}

export function createNetworkMonitor(): NetworkMonitor {
  // The default probe requests a public host, which a warehouse network may not reach.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    async checkConnection() {
      try {
        return isPossiblyConnected(await NetInfo.refresh());
      } catch (error) {
        logWarning('Reading the network state', error);
        return true;
      }
    },
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(isPossiblyConnected(state))),
  };
}

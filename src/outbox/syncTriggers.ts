import type { Clock } from './clock';
import type { OutboxProcessor } from './OutboxProcessor';

const SYNC_INTERVAL_MS = 5 * 60_000;

/** Each method returns the function that unsubscribes. */
export interface DeviceEvents {
  onForeground(listener: () => void): () => void;
  onReconnect(listener: () => void): () => void;
}

/** Syncs now, on each device event and every five minutes. Returns the function that stops it. */
export function startSyncTriggers(
  processor: OutboxProcessor,
  events: DeviceEvents,
  clock: Clock,
): () => void {
  let cancelTimer = clock.startTimer(handleInterval, SYNC_INTERVAL_MS);
  function handleInterval(): void {
    cancelTimer = clock.startTimer(handleInterval, SYNC_INTERVAL_MS);
    void processor.processOutbox('interval');
  }
  const unsubscribeForeground = events.onForeground(() => processor.processOutbox('foreground'));
  const unsubscribeReconnect = events.onReconnect(() => processor.processOutbox('reconnect'));
  void processor.processOutbox('launch');

  return () => {
    cancelTimer();
    unsubscribeForeground();
    unsubscribeReconnect();
  };
}

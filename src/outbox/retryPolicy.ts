import type { FailureCode } from '../api/failures';
import type { OutboxItem } from './records';

const BASE_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;
const MAX_ATTEMPTS = 8;

const RETRYABLE_FAILURE_CODES: FailureCode[] = [
  'network',
  'rate_limited',
  'internal_error',
  'unavailable',
  // These two concern the session. The item is sent after the user's next sign-in.
  'unauthenticated',
  'user_deactivated',
];

export type SyncTrigger =
  'save' | 'launch' | 'foreground' | 'reconnect' | 'manual' | 'backoff' | 'interval';

const TRIGGERS_THAT_SKIP_BACKOFF: SyncTrigger[] = ['launch', 'foreground', 'reconnect', 'manual'];
const TRIGGERS_THAT_RETRY_FAILED: SyncTrigger[] = ['launch', 'reconnect', 'manual', 'interval'];

export function computeRetryDelayMs(attemptCount: number): number {
  return Math.min(BASE_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
}

export function isRetryableFailure(code: FailureCode): boolean {
  return RETRYABLE_FAILURE_CODES.includes(code);
}

/** A rejected item is sent again only when the user asks. */
export function isItemRejected({ lastError }: OutboxItem): boolean {
  return lastError !== null && !isRetryableFailure(lastError);
}

export function isItemFailed(item: OutboxItem): boolean {
  return isItemRejected(item) || item.attempts >= MAX_ATTEMPTS;
}

export function computeRemainingBackoffMs(item: OutboxItem, nowMs: number): number {
  const remainingMs = item.nextAttemptAtMs - nowMs;
  const hasClockMovedBack = remainingMs > MAX_RETRY_DELAY_MS;
  return hasClockMovedBack ? 0 : Math.max(remainingMs, 0);
}

export function isItemDue(
  item: OutboxItem,
  triggers: ReadonlySet<SyncTrigger>,
  nowMs: number,
): boolean {
  if (isItemFailed(item)) {
    return TRIGGERS_THAT_RETRY_FAILED.some((trigger) => triggers.has(trigger));
  }
  const skipsBackoff = TRIGGERS_THAT_SKIP_BACKOFF.some((trigger) => triggers.has(trigger));
  return skipsBackoff || computeRemainingBackoffMs(item, nowMs) === 0;
}

import { onTestFinished, vi } from 'vitest';

/** Moves `Date` forward until the test ends. Timers and PostgreSQL keep the real time. */
export function advanceClock(durationMs: number): void {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}

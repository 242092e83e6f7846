import type { Clock } from '../../src/outbox/clock';

/** The outbox's clock. Its timers fire only in `advanceTime`. */
export class FakeClock implements Clock {
  private offsetMs = 0;
  private readonly timers = new Set<{ callback: () => void; remainingMs: number }>();

  /** `getBaseTimeMs` is `Date.now` for a clock that runs, or a constant for one that does not. */
  constructor(private readonly getBaseTimeMs = () => Date.now()) {}

  getTimeMs() {
    return this.getBaseTimeMs() + this.offsetMs;
  }

  startTimer(callback: () => void, delayMs: number) {
    const timer = { callback, remainingMs: delayMs };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Lets time pass, then fires each timer that has expired, once. */
  advanceTime(durationMs: number) {
    this.shiftTime(durationMs);
    for (const timer of [...this.timers]) {
      timer.remainingMs -= durationMs;
      if (timer.remainingMs <= 0 && this.timers.delete(timer)) {
        timer.callback();
      }
    }
  }

  /** Changes the time setting of the device, which has no effect on timers. */
  shiftTime(offsetMs: number) {
    this.offsetMs += offsetMs;
  }
}

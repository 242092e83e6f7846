export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function computeExpiry(lifetimeMs: number): Date {
  return new Date(Date.now() + lifetimeMs);
}

/** Returns a formatter of instants as `YYYY-MM-DD HH:mm:ss`, which is the Swedish locale's layout. */
export function createLocalTimeFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
}

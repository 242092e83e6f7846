import { createLocalTimeFormatter, HOUR_MS } from '../time.js';
import type { QuarterHourCount } from './overview.repository.js';
import type { Overview, OverviewQuery } from './overview.schemas.js';

/** Shorter than any day, so that stepping through a period visits each of its days. */
const STEP_MS = 12 * HOUR_MS;

/**
 * Every time zone's midnight falls on a quarter hour, so no count spans two days. Days are assigned
 * here because PostgreSQL rejects or misreads some zone names that phones send, such as CET.
 */
export function sumCountsByDay(
  quarterHourCounts: QuarterHourCount[],
  { from, to, timeZone }: OverviewQuery,
): Overview['days'] {
  const formatter = createLocalTimeFormatter(timeZone);
  const countsByDate = new Map<string, number>();
  const addCount = (time: Date | number, count: number): void => {
    const date = formatter.format(time).slice(0, 'YYYY-MM-DD'.length);
    countsByDate.set(date, (countsByDate.get(date) ?? 0) + count);
  };

  for (let timeMs = from.getTime(); timeMs < to.getTime(); timeMs += STEP_MS) {
    addCount(timeMs, 0);
  }
  addCount(to.getTime() - 1, 0);
  for (const { startsAt, count } of quarterHourCounts) {
    addCount(startsAt, count);
  }
  return Array.from(countsByDate, ([date, count]) => ({ date, count }));
}

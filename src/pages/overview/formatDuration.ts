import moment from 'moment';
import { formatCount } from '../../domain/text';

const MAX_HOURS_SHOWN = 47;

export interface DurationText {
  /** Such as "6 h". */
  short: string;
  /** Such as "6 hours", for screen readers. */
  full: string;
}

/** Rounds to one unit, and to at least a minute. */
export function formatDuration(durationMs: number): DurationText {
  const duration = moment.duration(durationMs);
  const minutes = Math.max(Math.round(duration.asMinutes()), 1);
  if (minutes < 60) {
    return { short: `${minutes} min`, full: formatCount(minutes, 'minute') };
  }
  const hours = Math.round(duration.asHours());
  if (hours <= MAX_HOURS_SHOWN) {
    return { short: `${hours} h`, full: formatCount(hours, 'hour') };
  }
  const days = Math.round(duration.asDays());
  return { short: `${days} d`, full: formatCount(days, 'day') };
}

export function formatAge(instant: string): DurationText {
  return formatDuration(moment().diff(instant));
}

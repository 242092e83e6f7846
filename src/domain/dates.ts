import moment, { type MomentInput } from 'moment';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the local day of `instant` as `YYYY-MM-DD`; its UTC day may differ. */
export function toCalendarDate(instant: MomentInput): string {
  return moment(instant).format(CALENDAR_DATE_FORMAT);
}

/** Returns local midnight of a `YYYY-MM-DD` date. */
export function parseCalendarDate(calendarDate: string): Date {
  return moment(calendarDate, CALENDAR_DATE_FORMAT).toDate();
}

export function isCalendarDate(text: string): boolean {
  return moment(text, CALENDAR_DATE_FORMAT, true).isValid();
}

export function formatDate(instant: MomentInput): string {
  return moment(instant).format('D MMM YYYY');
}

export function formatTime(instant: MomentInput): string {
  return moment(instant).format('HH:mm');
}

/** Returns "Today", "Yesterday", "Mon 4 Jan", or the full date for another year. */
export function formatDay(instant: MomentInput): string {
  const day = moment(instant);
  if (day.isSame(moment(), 'day')) {
    return 'Today';
  }
  if (day.isSame(moment().subtract(1, 'day'), 'day')) {
    return 'Yesterday';
  }
  return day.isSame(moment(), 'year') ? day.format('ddd D MMM') : formatDate(day);
}

export function formatDayAndTime(instant: MomentInput): string {
  return `${formatDay(instant)} ${formatTime(instant)}`;
}

/** Returns the time, preceded by the day unless that is today. */
export function formatRecentTime(instant: MomentInput): string {
  return moment(instant).isSame(moment(), 'day') ? formatTime(instant) : formatDayAndTime(instant);
}

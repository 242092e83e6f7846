import moment, { type MomentInput } from 'moment';
import type { ReportFilters } from '../api/api';
import { formatDate, formatDay, toCalendarDate } from './dates';

/** ISO instants of local midnights. `from` is inclusive and `to` is exclusive. */
export type DateRange = Pick<ReportFilters, 'from' | 'to'>;

/** Inclusive `YYYY-MM-DD` dates, with '' for an open end. */
export interface CalendarRange {
  firstDate: string;
  lastDate: string;
}

export interface DatePreset {
  label: string;
  range: DateRange;
}

function getStartOfDay(day: MomentInput): string {
  return moment(day).startOf('day').toISOString();
}

function getStartOfNextDay(day: MomentInput): string {
  return getStartOfDay(moment(day).add(1, 'day'));
}

export function createDayRange(firstDay: MomentInput, lastDay = firstDay): Required<DateRange> {
  return { from: getStartOfDay(firstDay), to: getStartOfNextDay(lastDay) };
}

/** Returns the `dayCount` days that end with today. */
export function createRecentRange(dayCount: number): Required<DateRange> {
  return createDayRange(moment().subtract(dayCount - 1, 'days'), moment());
}

export function toDateRange({ firstDate, lastDate }: CalendarRange): DateRange {
  return {
    from: firstDate ? getStartOfDay(firstDate) : undefined,
    to: lastDate ? getStartOfNextDay(lastDate) : undefined,
  };
}

export function toCalendarRange({ from, to }: DateRange): CalendarRange {
  return {
    firstDate: from ? toCalendarDate(from) : '',
    lastDate: to ? toCalendarDate(moment(to).subtract(1, 'day')) : '',
  };
}

export function listDatePresets(): DatePreset[] {
  return [
    { label: 'Any date', range: { from: undefined, to: undefined } },
    { label: 'Today', range: createRecentRange(1) },
    { label: 'Yesterday', range: createDayRange(moment().subtract(1, 'day')) },
    { label: 'Last 7 days', range: createRecentRange(7) },
    { label: 'Last 30 days', range: createRecentRange(30) },
  ];
}

export function findDatePreset({ from, to }: DateRange): DatePreset | undefined {
  return listDatePresets().find(({ range }) => range.from === from && range.to === to);
}

/** Returns "4 Jan". */
export function formatDayAndMonth(day: MomentInput): string {
  return moment(day).format('D MMM');
}

function formatRangeEnd(calendarDate: string): string {
  const isThisYear = moment(calendarDate).isSame(moment(), 'year');
  return isThisYear ? formatDayAndMonth(calendarDate) : formatDate(calendarDate);
}

/** Returns text such as "Last 7 days" or "4 Jan – 8 Jan", or undefined for an unlimited range. */
export function describeDateRange(range: DateRange): string | undefined {
  const { firstDate, lastDate } = toCalendarRange(range);
  if (!firstDate) {
    return lastDate ? `Until ${formatRangeEnd(lastDate)}` : undefined;
  }
  if (!lastDate) {
    return `Since ${formatRangeEnd(firstDate)}`;
  }
  if (firstDate === lastDate) {
    return formatDay(firstDate);
  }
  return (
    findDatePreset(range)?.label ?? `${formatRangeEnd(firstDate)} – ${formatRangeEnd(lastDate)}`
  );
}

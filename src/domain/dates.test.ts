import { formatDay, formatRecentTime, parseCalendarDate, toCalendarDate } from './dates';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 0, 10) }));
afterEach(() => jest.useRealTimers());

it.each([
  [0, 0],
  [23, 59],
])('returns the local day of the time %d:%d', (hours, minutes) => {
  expect(toCalendarDate(new Date(2027, 0, 8, hours, minutes))).toBe('2027-01-08');
});

it('parses a calendar date as local midnight', () => {
  expect(parseCalendarDate('2027-01-08')).toEqual(new Date(2027, 0, 8));
});

it.each([
  ['Today', new Date(2027, 0, 8, 0, 0)],
  ['Yesterday', new Date(2027, 0, 7, 23, 59)],
  ['Mon 4 Jan', new Date(2027, 0, 4)],
  ['31 Dec 2026', new Date(2026, 11, 31)],
])('formats a day as %s', (expectedText, date) => {
  expect(formatDay(date)).toBe(expectedText);
});

it.each([
  ['00:05', new Date(2027, 0, 8, 0, 5)],
  ['Yesterday 23:59', new Date(2027, 0, 7, 23, 59)],
])('formats a recent time as %s', (expectedText, date) => {
  expect(formatRecentTime(date)).toBe(expectedText);
});

import { matchesFilters } from './reportFilters';

const REPORT = {
  reportNumber: 1042,
  siteId: 'lyon',
  moduleId: 'damage',
  status: 'open',
  reportedAt: '2027-01-08T10:00:00.000Z',
  searchText: '340123450000000017\nl2611a\nαποστολη',
};

it.each([
  [{}, true],
  [{ site: 'lyon', module: 'damage', status: 'open' }, true],
  [{ site: 'lille' }, false],
  [{ module: 'spill' }, false],
  [{ status: 'closed' }, false],
  [{ from: REPORT.reportedAt }, true],
  [{ to: REPORT.reportedAt }, false],
  [{ ref: ' L2611 ' }, true],
  [{ ref: 'ΑΠΟΣ' }, true],
  [{ ref: '#1042' }, true],
  [{ ref: '#104' }, false],
  [{ ref: '%' }, false],
])('matches the filters %j: %s', (filters, expected) => {
  expect(matchesFilters(REPORT, filters)).toBe(expected);
});

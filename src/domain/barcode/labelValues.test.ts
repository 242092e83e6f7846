import { describeLabelValue as describeOnServer } from '../../../server/src/reports/applicationIdentifiers';
import { matchLeadingAi } from './applicationIdentifiers';
import { describeLabelValues, summarizeLabelEntries } from './labelValues';

it.each([
  ['10', 'L2611A', 'Lot', 'L2611A'],
  ['02', '03761204005181', 'Product', '03761204005181'],
  ['15', '270930', 'Best before', '30 Sep 2027'],
  ['15', '270600', 'Best before', 'Jun 2027'],
  ['17', '991231', 'Expiry', '31 Dec 2099'],
  ['37', '0048', 'Quantity', '48 units'],
  ['3102', '048250', 'Net weight', '482.5 kg'],
  ['3401', '000125', 'Gross weight', '12.5 lb'],
  ['91', 'X7', 'Label (91)', 'X7'],
])('describes (%s)%s as %s %s', (ai, value, name, text) => {
  expect(describeLabelValues({ [ai]: value })).toEqual([{ ai, name, text }]);
});

it('names every application identifier as the server does', () => {
  const digitStrings = Array.from({ length: 10_000 }, (_, index) => String(index).padStart(4, '0'));
  const ais = new Set(digitStrings.flatMap((digits) => matchLeadingAi(digits)?.ai ?? []));
  const value = '270101';

  const entries = describeLabelValues(Object.fromEntries([...ais].map((ai) => [ai, value])));

  expect(Object.fromEntries(entries.map(({ ai, name }) => [ai, name]))).toEqual(
    Object.fromEntries([...ais].map((ai) => [ai, describeOnServer(ai, value).label])),
  );
});

it('summarizes the values in display order', () => {
  const entries = describeLabelValues({ '15': '270930', '37': '48', '10': 'L2611A' });

  expect(summarizeLabelEntries(entries)).toBe('Lot L2611A · 48 units · Best before 30 Sep 2027');
});

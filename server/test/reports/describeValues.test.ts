import { describe, expect, it } from 'vitest';
import {
  describeFieldValues,
  describeLabelValues,
  formatFieldValue,
} from '../../src/reports/describeValues.js';

describe('describeLabelValues', () => {
  it.each([
    ['00', '040123450000000016', 'Pallet', '040123450000000016'],
    ['10', '270600', 'Lot', '270600'],
    ['15', '270630', 'Best before', '2027-06-30'],
    ['17', '270600', 'Expiry', '2027-06'],
    ['3102', '012550', 'Net weight', '125.5 kg'],
    ['91', 'A1', 'Label (91)', 'A1'],
  ])('describes (%s) %s as %s: %s', (ai, value, label, text) => {
    expect(describeLabelValues({ [ai]: value })).toEqual([{ label, text }]);
  });

  it('sorts by application identifier', () => {
    const values = describeLabelValues({ 10: 'L7', '02': '04012345000016', '00': '1' });

    expect(values.map(({ label }) => label)).toEqual(['Pallet', 'Product', 'Lot']);
  });
});

describe('describeFieldValues', () => {
  const fields = [
    { id: 'count', label: 'Count', kind: 'number' },
    { id: 'note', label: 'Note', kind: 'text' },
    { id: 'blocked', label: 'Blocked', kind: 'yesno' },
  ];

  it('lists the filled fields in field order', () => {
    const report = { fields, values: { blocked: false, count: 0 }, removedFieldIds: [] };

    expect(describeFieldValues(report)).toEqual([
      { label: 'Count', text: '0' },
      { label: 'Blocked', text: 'No' },
    ]);
  });

  it('marks a removed field', () => {
    const report = { fields, values: { note: 'Wet' }, removedFieldIds: ['note'] };

    expect(describeFieldValues(report)).toEqual([{ label: 'Note (removed field)', text: 'Wet' }]);
  });
});

describe('formatFieldValue', () => {
  it.each([
    [true, 'Yes'],
    [12.5, '12.5'],
    [['a'], '1 photo'],
    [['a', 'b'], '2 photos'],
  ])('formats %j as %s', (value, expectedText) => {
    expect(formatFieldValue(value)).toBe(expectedText);
  });
});

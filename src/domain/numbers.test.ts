import * as fc from 'fast-check';
import { describeRange, formatNumber, parseNumber } from './numbers';

describe.each(['.', ','])('with the decimal separator "%s"', (decimalSeparator) => {
  it.each([
    ['0', 0],
    ['12,5', 12.5],
    ['12.5', 12.5],
    [',5', 0.5],
    ['12.', 12],
    [' 007 ', 7],
    ['-18,5', -18.5],
    ['− 18', -18],
    ['0,125', 0.125],
    ['1234.567', 1234.567],
    ['1 234,5', 1234.5],
    ['1\u202f234', 1234],
    ['１２．５', 12.5],
  ])('parses %j as %d', (input, value) => {
    expect(parseNumber(input, decimalSeparator)).toEqual({ value });
  });

  it.each([
    '',
    '-',
    ',',
    '1.2.3',
    '8-3',
    '1,234.5',
    '1 2',
    '12 kg',
    '1e3',
    '0x10',
    'Infinity',
    '10²',
  ])('rejects %j as malformed', (input) => {
    expect(parseNumber(input, decimalSeparator)).toEqual({ error: 'malformed' });
  });

  it('rejects more digits than a double represents', () => {
    expect(parseNumber('9007199254740993', decimalSeparator)).toEqual({ error: 'too_many_digits' });
  });

  it('parses every formatted number back to the same value', () => {
    const digits = fc.bigInt({ min: -999_999_999_999_999n, max: 999_999_999_999_999n });

    fc.assert(
      fc.property(digits, fc.nat(15), (significand, decimalCount) => {
        const value = Number(`${significand}e-${decimalCount}`);
        const text = formatNumber(value, decimalSeparator);
        expect(parseNumber(text, decimalSeparator)).toEqual({ value });
      }),
    );
  });
});

it.each([
  ['1,234', ',', { value: 1.234 }],
  ['1.234', '.', { value: 1.234 }],
  ['1,234', '.', { error: 'ambiguous' }],
  ['1.234', ',', { error: 'ambiguous' }],
])('parses %s with the decimal separator "%s" as %j', (input, decimalSeparator, expected) => {
  expect(parseNumber(input, decimalSeparator)).toEqual(expected);
});

it.each([
  [1234567.5, '1234567,5'],
  [0.1 + 0.2, '0,3'],
  [0.00000012, '0,00000012'],
  [-0, '0'],
])('formats %d as %s', (value, expectedText) => {
  expect(formatNumber(value, ',')).toBe(expectedText);
});

it.each([
  [{ min: 0, max: 2.5 }, '0 to 2,5'],
  [{ min: 0 }, '0 or more'],
  [{ max: -18 }, '-18 or less'],
  [{}, undefined],
])('describes the range %j as %s', (range, expectedText) => {
  expect(describeRange(range, ',')).toBe(expectedText);
});

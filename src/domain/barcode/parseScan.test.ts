import * as fc from 'fast-check';
import gs1Cases from './gs1-cases.json';
import { parseGs1 } from './parseGs1';
import { getBarcodeText, parseScan } from './parseScan';

describe('parseGs1', () => {
  it.each(gs1Cases)('$description', ({ input, expected }) => {
    expect(parseGs1(input)).toEqual(expected);
  });

  it.each([
    ['a truncated pallet number', ']C10034012345000000001'],
    ['an unknown application identifier', ']C10103761204005181051234'],
    ['a lot of 21 characters', `]C110${'A'.repeat(21)}`],
    ['a character outside the GS1 set', ']C110LOT#1'],
    ['two different lots', '(10)A1(10)B2'],
    ['31 April', '(17)270431'],
    ['a malformed percent escape', 'https://example.com/01/03761204005181/10/A%2'],
    ['a prefix without data', ']C1'],
  ])('returns null for %s', (_description, input) => {
    expect(parseGs1(input)).toBeNull();
  });

  it('accepts the spaces that labels print around the brackets', () => {
    expect(parseGs1('(37) 48 (10) L2611A')).toEqual({ '37': '48', '10': 'L2611A' });
  });
});

describe('parseScan', () => {
  it.each([
    [
      'pallet number',
      '(01)03761204005181(400)PO-7(10)L1(00)340123450000000017',
      '340123450000000017',
    ],
    ['lot', '(01)03761204005181(400)PO-7(10)L1', 'L1'],
    ['order', '(01)03761204005181(400)PO-7', 'PO-7'],
    ['GTIN', '(01)03761204005181(17)280215', '03761204005181'],
    ['whole text', '(414)3761204000018', '(414)3761204000018'],
  ])('uses the %s as the reference of %s', (_name, input, expectedReference) => {
    expect(parseScan(input).reference).toBe(expectedReference);
  });

  it.each([
    ']C100340123450000000017',
    '00340123450000000017',
    '\u001d00340123450000000017',
    '00340123450000000017\r\n',
    '(00) 340123450000000017',
  ])('returns the same scan for the variant %j', (input) => {
    expect(parseScan(input)).toEqual({
      text: '(00)340123450000000017',
      reference: '340123450000000017',
      labelValues: { '00': '340123450000000017' },
    });
  });

  it.each([
    ['000123', '000123'],
    ['Rack a-12 / B', 'Rack a-12 / B'],
    [']C0A-12-03-B', 'A-12-03-B'],
    [']C10103761204005184', '0103761204005184'],
  ])('keeps the code %j, which is not GS1 data, as %j', (input, text) => {
    expect(parseScan(input)).toEqual({ text, reference: text, labelValues: {} });
  });

  it('removes U+0000 and keeps GS1 elements separate', () => {
    expect(parseScan(']C110L26\u000011A\u001d3748').text).toBe('(10)L2611A(37)48');
  });

  it('returns text that PostgreSQL can store, for any input', () => {
    const codeUnit = fc.constantFrom(
      '\u0000',
      '\ud83d',
      '\ude00',
      '\u001d',
      ']C1',
      '(10)',
      '1',
      ' ',
    );

    fc.assert(
      fc.property(fc.string({ unit: codeUnit }), (input) => {
        expect(parseScan(input).text).not.toMatch(/[\0\p{Surrogate}]/u);
      }),
    );
  });
});

describe('getBarcodeText', () => {
  it.each([
    [
      'raw text before display text',
      { type: 'qr', data: 'Dock', raw: 'WIFI:S:Dock;;' },
      'WIFI:S:Dock;;',
    ],
    ['data when raw is absent', { type: 'code128', data: 'SO-88213' }, 'SO-88213'],
    ['data when raw is "null"', { type: 'code128', data: 'SO-88213', raw: 'null' }, 'SO-88213'],
    ['no text when both are "null"', { type: 'qr', data: 'null', raw: 'null' }, ''],
    ['13 digits for an iOS EAN-13', { type: 'ean13', data: '014739205810' }, '0014739205810'],
    ['13 digits for an Android UPC-A', { type: 'upc_a', data: '014739205810' }, '0014739205810'],
    ['12 digits for a Code 128', { type: 'code128', data: '014739205810' }, '014739205810'],
  ])('returns %s', (_description, barcode, expectedText) => {
    expect(getBarcodeText(barcode)).toBe(expectedText);
  });
});

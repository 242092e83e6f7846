import { addBarcode, startReading } from './labelReading';
import { parseScan } from './parseScan';

const PALLET = { type: 'code128', data: '00340123450000000017' };
const OTHER_PALLET = { type: 'code128', data: '00337612040000482150' };
const CONTENTS = { type: 'code128', data: ']C102037612040051813748\u001d10L2611A' };
const UNPREFIXED_DATE_AND_LOT = { type: 'code128', data: '152711301077A03' };
const EAN_STARTING_WITH_400 = { type: 'ean13', data: '4007315820466' };

function readBarcodes(...barcodes) {
  return barcodes.reduce(addBarcode, null);
}

it('merges the values of a label’s barcodes', () => {
  const reading = readBarcodes(CONTENTS, PALLET);

  expect(reading).toMatchObject({
    barcodeCount: 2,
    scan: {
      reference: '340123450000000017',
      labelValues: {
        '00': '340123450000000017',
        '02': '03761204005181',
        '10': 'L2611A',
        '37': '48',
      },
    },
  });
});

it.each([
  ['a merged barcode', PALLET],
  ['the conflicting barcode', OTHER_PALLET],
  ['an empty result', { type: 'qr', data: 'null', raw: 'null' }],
])('returns the same reading when the camera repeats %s', (_description, barcode) => {
  const reading = readBarcodes(PALLET, CONTENTS, OTHER_PALLET);

  expect(addBarcode(reading, barcode)).toBe(reading);
});

it.each([
  ['after', [PALLET, UNPREFIXED_DATE_AND_LOT]],
  ['before', [UNPREFIXED_DATE_AND_LOT, PALLET]],
])('merges an unprefixed Code 128 that is read %s the pallet number', (_order, barcodes) => {
  expect(readBarcodes(...barcodes).scan.labelValues).toEqual({
    '00': '340123450000000017',
    '10': '77A03',
    '15': '271130',
  });
});

it.each([
  ['after', [PALLET, EAN_STARTING_WITH_400]],
  ['before', [EAN_STARTING_WITH_400, PALLET]],
])('takes no order number from an EAN-13 that is read %s the pallet number', (_order, barcodes) => {
  expect(readBarcodes(...barcodes).scan.labelValues).toEqual({ '00': '340123450000000017' });
});

it('keeps a held value and reports the barcode that contradicts it', () => {
  expect(readBarcodes(PALLET, OTHER_PALLET)).toMatchObject({
    scan: { reference: '340123450000000017' },
    conflictingScan: { reference: '337612040000482150' },
  });
});

it('keeps a typed code when a label comes into view', () => {
  const typedReading = startReading(parseScan('10023456'));

  expect(addBarcode(typedReading, PALLET)).toMatchObject({
    scan: { reference: '10023456' },
    conflictingScan: { reference: '340123450000000017' },
  });
});

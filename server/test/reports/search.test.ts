import { describe, expect, it } from 'vitest';
import { createCompanyFixture, createTestField, createTestModule } from '../support/factories.js';
import { createTestReport, listReportIds } from '../support/reportFactories.js';

const { company, site, operator, reviewer } = await createCompanyFixture();
const barcodeField = createTestField({ kind: 'barcode' });
const textField = createTestField();
const module = await createTestModule(company, { fields: [barcodeField, textField] });

function createReport(content) {
  return createTestReport(operator, { module, site }, content);
}

const reports = {
  pallet: await createReport({
    reference: '340123450000000017',
    labelValues: { '00': '340123450000000017', 10: 'LOT-A7', 15: '270630', 37: '9988' },
  }),
  order: await createReport({ reference: 'PO-Été' }),
  scan: await createReport({ values: { [barcodeField.id]: 'Bin55x', [textField.id]: 'forklift' } }),
  symbols: await createReport({ reference: 'mix%_\\' }),
  greek: await createReport({ reference: 'ΑΠΟΣΤΟΛΗ' }),
  hash: await createReport({ reference: 'Dock #86' }),
};

describe('GET /reports?ref', () => {
  it.each([
    ['340123450000000017', 'pallet'],
    ['12345', 'pallet'],
    ['lot-a7', 'pallet'],
    ['A7', 'pallet'],
    ['  po-ÉTÉ ', 'order'],
    ['#2', 'order'],
    ['# 2', 'order'],
    ['BIN55', 'scan'],
    ['%', 'symbols'],
    ['_', 'symbols'],
    ['mix%_\\', 'symbols'],
    ['ΑΠΟΣ', 'greek'],
    ['#86', 'hash'],
  ])('%j finds only the %s report', async (ref, reportName) => {
    expect(await listReportIds(reviewer, { ref })).toEqual([reports[reportName].id]);
  });

  it.each([
    ['% as a wildcard', '340%017'],
    ['_ as a wildcard', 'bin_5x'],
    ['a number that shares only its last 8 digits', '999999999900000017'],
    ['a label date', '270630'],
    ['a label quantity', '9988'],
    ['a text field', 'forklift'],
    ['a number beyond the integer range', '#99999999999'],
    ['SQL', "' or true --"],
  ])('does not match %s', async (_description, ref) => {
    expect(await listReportIds(reviewer, { ref })).toEqual([]);
  });

  it.each(['', '  ', '\u0000'])('ignores the empty search %j', async (ref) => {
    expect(await listReportIds(reviewer, { ref })).toHaveLength(6);
  });
});

import { stringify, type Options } from 'csv-stringify/sync';
import type { Cell } from './exportColumns.js';
import type { ExportRow, ExportTable } from './exportTable.js';

/** Excel reads the file as UTF-8 only when it starts with this character. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** PostgreSQL cannot store this character, so no cell contains it. */
const RECORD_SEPARATOR = '\0';

const CSV_OPTIONS: Options = {
  record_delimiter: RECORD_SEPARATOR,
  escape_formulas: true,
  // Many spreadsheets also split at a semicolon or a tab.
  quoted_match: /[\r\n;\t]/,
};

/** Returns the text of each record. One call serves a batch, because each call parses its options. */
function encodeRecords(records: Cell[][]): string[] {
  return stringify(records, CSV_OPTIONS).split(RECORD_SEPARATOR, records.length);
}

function encodeRows(rows: ExportRow[], columnCount: number): string {
  const reportTexts = encodeRecords(rows.map((row) => row.reportCells));
  const fieldTexts = encodeRecords(rows.map((row) => row.fieldCells));
  const lines = rows.map(({ reportCells, firstFieldIndex, fieldCells }, index) =>
    [
      reportTexts[index],
      ','.repeat(firstFieldIndex - reportCells.length),
      fieldCells.length > 0 ? `,${fieldTexts[index]}` : '',
      ','.repeat(columnCount - firstFieldIndex - fieldCells.length),
      LINE_END,
    ].join(''),
  );
  return lines.join('');
}

export async function* encodeCsv({ columns, rowBatches }: ExportTable): AsyncGenerator<string> {
  const [headerText] = encodeRecords([columns.map((column) => column.header)]);
  yield BYTE_ORDER_MARK + headerText + LINE_END;
  for await (const rows of rowBatches) {
    yield encodeRows(rows, columns.length);
  }
}

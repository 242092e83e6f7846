import { stringify, type Options } from 'csv-stringify/sync';
import type { Cell } from './exportColumns.js';
import type { ExportRow, ExportTable } from './exportTable.js';

/** Excel reads the file as UTF-8 only when it starts with this character. */
const BYTE_ORDER_MARK = '\uFEFF';
const RECORD_DELIMITER = '\r\n';

const CSV_OPTIONS: Options = {
  eof: false,
  escape_formulas: true,
  // Many spreadsheets also split at a semicolon or a tab.
  quoted_match: /[\r\n;\t]/,
};

function encodeCells(cells: Cell[]): string {
  return stringify([cells], CSV_OPTIONS);
}

function encodeRow(
  { reportCells, firstFieldIndex, fieldCells }: ExportRow,
  columnCount: number,
): string {
  const emptyCountBefore = firstFieldIndex - reportCells.length;
  const emptyCountAfter = columnCount - firstFieldIndex - fieldCells.length;
  return [
    encodeCells(reportCells),
    ','.repeat(emptyCountBefore),
    fieldCells.length > 0 ? `,${encodeCells(fieldCells)}` : '',
    ','.repeat(emptyCountAfter),
    RECORD_DELIMITER,
  ].join('');
}

export async function* encodeCsv({ columns, rowBatches }: ExportTable): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + encodeCells(columns.map((column) => column.header)) + RECORD_DELIMITER;
  for await (const rows of rowBatches) {
    yield rows.map((row) => encodeRow(row, columns.length)).join('');
  }
}

import { stringify, type Options } from 'csv-stringify/sync';
import type { ExportTable } from './exportTable.js';

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // Spreadsheets also split at a lone line feed, and many of them at a semicolon or tab.
  quoted_match: /[\r\n;\t]/,
};

export async function* encodeCsv({ columns, rowBatches }: ExportTable): AsyncGenerator<string> {
  // Excel reads the file as UTF-8 only when it starts with a byte order mark.
  yield stringify([columns.map((column) => column.header)], { ...CSV_OPTIONS, bom: true });
  for await (const rows of rowBatches) {
    yield stringify(rows, CSV_OPTIONS);
  }
}

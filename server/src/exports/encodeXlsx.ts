import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import ExcelJS from 'exceljs';
import { ValidationError } from '../http/errors.js';
import type { Cell, Column } from './exportColumns.js';
import type { ExportTable } from './exportTable.js';

/** The size of an Excel sheet, without the header row. */
const MAX_ROW_COUNT = 1_048_575;
const MAX_COLUMN_COUNT = 16_384;
/** Excel has no earlier date, and miscounts the two months before this one. */
const MIN_DATE = '1900-03-01';

const ROWS_PER_EVENT_LOOP_TURN = 20;

const MIN_COLUMN_WIDTH = 21;
const MAX_COLUMN_WIDTH = 45;

const STYLES: Record<Column['type'], Partial<ExcelJS.Style>> = {
  text: { numFmt: '@' },
  number: {},
  date: { numFmt: 'yyyy-mm-dd' },
  dateTime: { numFmt: 'yyyy-mm-dd hh:mm' },
};

/** Characters that XML cannot hold, and an underscore that would start an `_xHHHH_` escape. */
const ESCAPED_CHARACTERS = /[^\t\n\x20-\uFFFD]|_(?=x[\da-f]{4}_)/gi;

function convertText(text: string): ExcelJS.CellValue {
  const escapedText = text.replace(
    ESCAPED_CHARACTERS,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
  // LibreOffice decodes escapes in an inline string, which ExcelJS writes only for rich text.
  return escapedText === text ? text : { richText: [{ text: escapedText }] };
}

function convertCell(cell: NonNullable<Cell>, { type }: Column): ExcelJS.CellValue {
  if (typeof cell === 'number') {
    return cell;
  }
  if (type === 'text' || cell < MIN_DATE) {
    return convertText(cell);
  }
  // A sheet has no time zone: it shows the UTC fields of the Date.
  return new Date(type === 'date' ? cell : `${cell.replace(' ', 'T')}Z`);
}

function setCells(row: ExcelJS.Row, columns: Column[], startIndex: number, cells: Cell[]): void {
  cells.forEach((cell, offset) => {
    const column = columns[startIndex + offset];
    if (column && cell !== null) {
      const sheetCell = row.getCell(startIndex + offset + 1);
      sheetCell.value = convertCell(cell, column);
      // ExcelJS caches styles by identity, and would serialize each cell's inherited copy.
      sheetCell.style = STYLES[column.type];
    }
  });
}

function addSheet(workbook: ExcelJS.Workbook, columns: Column[]): ExcelJS.Worksheet {
  const sheet = workbook.addWorksheet('Reports', { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns.map(({ header, type }) => ({
    width: Math.min(Math.max(header.length + 4, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH),
    style: STYLES[type],
  }));
  sheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: 1, column: columns.length } };
  const headerRow = sheet.addRow(columns.map((column) => convertText(column.header)));
  headerRow.font = { name: 'Calibri', size: 11, bold: true };
  return sheet;
}

export function assertFitsSheet({ columns, rowCount }: ExportTable): void {
  if (rowCount > MAX_ROW_COUNT || columns.length > MAX_COLUMN_COUNT) {
    const message =
      `${rowCount} rows and ${columns.length} columns exceed the ${MAX_ROW_COUNT} rows or ` +
      `${MAX_COLUMN_COUNT} columns of xlsx; narrow the filters or use csv`;
    throw new ValidationError([{ path: 'format', code: 'too_big', message }]);
  }
}

export async function* encodeXlsx({ columns, rowBatches }: ExportTable): AsyncGenerator<Buffer> {
  // ExcelJS ignores backpressure. Its output is collected and yielded between batches, so that a
  // slow client delays the next query instead of filling memory.
  const chunks: Buffer[] = [];
  const stream = new PassThrough().on('data', (chunk: Buffer) => chunks.push(chunk));
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true });
  const sheet = addSheet(workbook, columns);

  for await (const rows of rowBatches) {
    for (const row of rows) {
      const sheetRow = sheet.addRow([]);
      setCells(sheetRow, columns, 0, row.reportCells);
      setCells(sheetRow, columns, row.firstFieldIndex, row.fieldCells);
      sheetRow.commit();
      // Compression takes one chunk per turn. With fewer turns, uncompressed rows fill memory.
      if (sheetRow.number % ROWS_PER_EVENT_LOOP_TURN === 0) {
        await setImmediate();
      }
    }
    yield Buffer.concat(chunks.splice(0));
  }
  await workbook.commit();
  yield Buffer.concat(chunks);
}

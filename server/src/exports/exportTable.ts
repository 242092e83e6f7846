import type { Database } from '../database/connection.js';
import type { Caller } from '../http/authenticate.js';
import { buildFilterCondition } from '../reports/reportFilters.js';
import { buildFieldColumns, buildReportColumns, type Cell, type Column } from './exportColumns.js';
import {
  getExportExtent,
  listExportModules,
  readReportBatches,
  type ExportReport,
} from './exports.repository.js';
import type { ExportQuery } from './exports.schemas.js';

/** A row omits the columns of other modules, which are empty and may number in the hundreds. */
export interface ExportRow {
  /** The first cells, which every report has. */
  reportCells: Cell[];
  /** The column index of the first of `fieldCells`. */
  firstFieldIndex: number;
  fieldCells: Cell[];
}

/** The one source of rows that every export format encodes. */
export interface ExportTable {
  columns: Column[];
  rowCount: number;
  rowBatches: AsyncIterable<ExportRow[]>;
}

export async function openExportTable(
  database: Database,
  caller: Caller,
  query: ExportQuery,
): Promise<ExportTable> {
  const condition = buildFilterCondition(caller, query);
  const { reportCount, lastReportNumber, moduleIds } = await getExportExtent(database, condition);

  const reportColumns = buildReportColumns(query.timeZone);
  const columns = [...reportColumns];
  const rangesByModuleId = new Map<string, { startIndex: number; fieldColumns: Column[] }>();
  for (const module of await listExportModules(database, moduleIds)) {
    const fieldColumns = buildFieldColumns(module);
    rangesByModuleId.set(module.id, { startIndex: columns.length, fieldColumns });
    columns.push(...fieldColumns);
  }

  function buildRow(report: ExportReport): ExportRow | undefined {
    const range = rangesByModuleId.get(report.moduleId);
    // A report that starts to match during the download may have fields without a column.
    if (!range || report.reportNumber > lastReportNumber) {
      return undefined;
    }
    return {
      reportCells: reportColumns.map((column) => column.getCell(report)),
      firstFieldIndex: range.startIndex,
      fieldCells: range.fieldColumns.map((column) => column.getCell(report)),
    };
  }

  async function* readRowBatches(): AsyncGenerator<ExportRow[]> {
    for await (const reports of readReportBatches(database, condition)) {
      yield reports.map(buildRow).filter((row) => row !== undefined);
    }
  }

  return { columns, rowCount: reportCount, rowBatches: readRowBatches() };
}

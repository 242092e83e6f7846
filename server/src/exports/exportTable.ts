import type { Database } from '../database/connection.js';
import type { Caller } from '../http/authenticate.js';
import { buildFilterCondition } from '../reports/reportFilters.js';
import { buildColumns, type Cell, type Column } from './exportColumns.js';
import { getExportExtent, listExportModules, readReportBatches } from './exports.repository.js';
import type { ExportQuery } from './exports.schemas.js';

/** The one source of rows that every export format encodes. */
export interface ExportTable {
  columns: Column[];
  rowCount: number;
  rowBatches: AsyncIterable<Cell[][]>;
}

export async function openExportTable(
  database: Database,
  caller: Caller,
  query: ExportQuery,
): Promise<ExportTable> {
  const condition = buildFilterCondition(caller, query);
  const { reportCount, lastReportNumber, moduleIds } = await getExportExtent(database, condition);
  const columns = buildColumns(await listExportModules(database, moduleIds), query.timeZone);

  async function* readRowBatches(): AsyncGenerator<Cell[][]> {
    for await (const reports of readReportBatches(database, condition)) {
      // A report that starts to match during the download may have fields without a column.
      yield reports
        .filter((report) => report.reportNumber <= lastReportNumber)
        .filter((report) => moduleIds.includes(report.moduleId))
        .map((report) => columns.map((column) => column.getCell(report)));
    }
  }

  return { columns, rowCount: reportCount, rowBatches: readRowBatches() };
}

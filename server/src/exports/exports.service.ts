import type { Dependencies } from '../dependencies.js';
import type { Caller } from '../http/authenticate.js';
import { getReport } from '../reports/reports.service.js';
import { createLocalTimeFormatter } from '../time.js';
import { getCompany } from '../users/companies.repository.js';
import { encodeCsv } from './encodeCsv.js';
import { assertFitsSheet, encodeXlsx } from './encodeXlsx.js';
import type { ExportQuery } from './exports.schemas.js';
import { openExportTable, type ExportTable } from './exportTable.js';
import { loadPdfPhotos } from './pdf/loadPdfPhotos.js';
import { renderReportPdf } from './pdf/renderReportPdf.js';
import type { Download } from './streamDownload.js';

function encodeTable(table: ExportTable, format: ExportQuery['format']): Download['content'] {
  switch (format) {
    case 'csv':
      return encodeCsv(table);
    case 'xlsx':
      assertFitsSheet(table);
      return encodeXlsx(table);
  }
}

/** The export counts against the concurrency limits until `sendFile` settles. */
export function exportReports(
  { database, exportLimiter }: Dependencies,
  caller: Caller,
  query: ExportQuery,
  sendFile: (file: Download) => Promise<void>,
): Promise<void> {
  return exportLimiter.runExport(caller.id, async () => {
    const table = await openExportTable(database, caller, query);
    const [date] = createLocalTimeFormatter(query.timeZone).format().split(' ');
    await sendFile({
      fileName: `reports-${date}.${query.format}`,
      content: encodeTable(table, query.format),
    });
  });
}

export async function createReportPdf(
  dependencies: Dependencies,
  caller: Caller,
  reportId: string,
  timeZone: string,
): Promise<Download> {
  const report = await getReport(dependencies, caller, reportId);
  const company = await getCompany(dependencies.database, report.companyId);
  const photos = await loadPdfPhotos(dependencies.config, report);
  return {
    fileName: `report-${report.reportNumber}.pdf`,
    content: renderReportPdf({ report, companyName: company.name, photos, timeZone }),
  };
}

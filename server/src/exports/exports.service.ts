import type { Dependencies } from '../dependencies.js';
import type { Caller } from '../http/authenticate.js';
import { getReport } from '../reports/reports.service.js';
import { createLocalTimeFormatter } from '../time.js';
import { getCompany } from '../users/companies.repository.js';
import { encodeCsv } from './encodeCsv.js';
import type { ExportQuery } from './exports.schemas.js';
import { openExportTable, type ExportTable } from './exportTable.js';
import { loadPdfPhotos } from './pdf/loadPdfPhotos.js';
import type { Download } from './streamDownload.js';

// ExcelJS and PDFKit load on first use, which shortens startup and lowers peak memory.
const importXlsxEncoder = () => import('./encodeXlsx.js');
const importPdfRenderer = () => import('./pdf/renderReportPdf.js');

async function encodeTable(
  table: ExportTable,
  format: ExportQuery['format'],
): Promise<Download['content']> {
  switch (format) {
    case 'csv':
      return encodeCsv(table);
    case 'xlsx': {
      const { assertFitsSheet, encodeXlsx } = await importXlsxEncoder();
      assertFitsSheet(table);
      return encodeXlsx(table);
    }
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
      content: await encodeTable(table, query.format),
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
  const { renderReportPdf } = await importPdfRenderer();
  return {
    fileName: `report-${report.reportNumber}.pdf`,
    content: renderReportPdf({ report, companyName: company.name, photos, timeZone }),
  };
}

import ExcelJS from 'exceljs';
import { sql } from 'kysely';
import { database } from '../support/testServer.js';

export function requestExport(user, format, query = {}) {
  return user.client.get('/exports/reports').query({ format, ...query });
}

export async function downloadCsv(user, query = {}) {
  const response = await requestExport(user, 'csv', query).responseType('blob').expect(200);
  return response.body.toString();
}

/** Returns each row of the XLSX export as an object whose keys are the column headers. */
export async function downloadXlsxRecords(user, query = {}) {
  const response = await requestExport(user, 'xlsx', query).responseType('blob').expect(200);
  const workbook = await new ExcelJS.Workbook().xlsx.load(response.body);
  // Rows and columns are numbered from 1.
  const [, headers, ...rows] = workbook.getWorksheet('Reports').getSheetValues();
  return rows.map((row) =>
    Object.fromEntries(row.flatMap((value, index) => [[headers[index], value]])),
  );
}

/** Adds copies of a company's only report, with the same `reportedAt`, up to `totalCount`. */
export async function duplicateReport(report, totalCount) {
  await sql`
    insert into reports
    select duplicate.*
    from reports, generate_series(2, ${totalCount}) as number, jsonb_populate_record(
      reports, jsonb_build_object('id', gen_random_uuid(), 'report_number', number)
    ) as duplicate
    where reports.id = ${report.id}
  `.execute(database);
  await database
    .updateTable('reportCounters')
    .set({ lastReportNumber: totalCount })
    .where('companyId', '=', report.companyId)
    .execute();
}

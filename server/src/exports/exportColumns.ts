import type { Field } from '../modules/fields.schemas.js';
import { describeLabelValues, formatFieldValue } from '../reports/describeValues.js';
import type { FieldValue } from '../reports/reportValues.schemas.js';
import { STATUS_LABELS } from '../reports/statusLabels.js';
import { createLocalTimeFormatter } from '../time.js';
import type { ExportModule, ExportReport } from './exports.repository.js';

/** A `date` cell is `YYYY-MM-DD`, a `dateTime` cell `YYYY-MM-DD HH:mm:ss`, and an empty cell null. */
export type Cell = string | number | null;

export interface Column {
  header: string;
  type: 'text' | 'number' | 'date' | 'dateTime';
  getCell(report: ExportReport): Cell;
}

/** The GS1 application identifiers of the Pallet, Product and Lot columns. */
const AIS_WITH_COLUMN = ['00', '01', '02', '10'];

function formatOtherLabelValues({ labelValues }: ExportReport): Cell {
  const entries = Object.entries(labelValues).filter(([ai]) => !AIS_WITH_COLUMN.includes(ai));
  const descriptions = describeLabelValues(Object.fromEntries(entries));
  return descriptions.map(({ label, text }) => `${label}: ${text}`).join(', ') || null;
}

function defineTextColumn(header: string, getCell: Column['getCell']): Column {
  return { header, type: 'text', getCell };
}

export function buildReportColumns(timeZone: string): Column[] {
  const formatter = createLocalTimeFormatter(timeZone);
  return [
    { header: 'Report', type: 'number', getCell: (report) => report.reportNumber },
    {
      header: `Reported (${timeZone})`,
      type: 'dateTime',
      getCell: (report) => formatter.format(report.reportedAt),
    },
    defineTextColumn('Site', (report) => report.siteName),
    defineTextColumn('Module', (report) => report.moduleName),
    defineTextColumn('Reported by', (report) => report.authorName),
    defineTextColumn('Status', (report) => STATUS_LABELS[report.status]),
    {
      header: `Resolved (${timeZone})`,
      type: 'dateTime',
      getCell: (report) => report.resolvedAt && formatter.format(report.resolvedAt),
    },
    defineTextColumn('Reference', (report) => report.reference),
    defineTextColumn('Pallet', ({ labelValues }) => labelValues['00'] ?? null),
    defineTextColumn('Lot', ({ labelValues }) => labelValues['10'] ?? null),
    defineTextColumn(
      'Product',
      ({ labelValues }) => labelValues['01'] ?? labelValues['02'] ?? null,
    ),
    defineTextColumn('Other label values', formatOtherLabelValues),
  ];
}

function convertToCell(value: FieldValue | undefined): Cell {
  if (value === undefined) {
    return null;
  }
  return typeof value === 'number' ? value : formatFieldValue(value);
}

/** Returns the current fields, then the removed ones, each under the last label that it had. */
function mergeVersions([currentFields = [], ...earlierVersions]: Field[][]): Field[] {
  const fieldsById = new Map(currentFields.map((field) => [field.id, field]));
  for (const field of earlierVersions.flat()) {
    if (!fieldsById.has(field.id)) {
      fieldsById.set(field.id, { ...field, label: `${field.label} (removed field)` });
    }
  }
  return [...fieldsById.values()];
}

export function buildFieldColumns(module: ExportModule): Column[] {
  return mergeVersions(module.versions).map(({ id, label, kind }) => ({
    header: `${module.name}: ${label}`,
    type: kind === 'number' || kind === 'date' ? kind : 'text',
    getCell: (report) => convertToCell(report.fieldValues[id]),
  }));
}

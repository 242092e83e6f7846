import { describeFieldValues, describeLabelValues } from '../../reports/describeValues.js';
import type { Report } from '../../reports/reports.schemas.js';
import { STATUS_LABELS } from '../../reports/statusLabels.js';
import { drawHeader } from './drawHeader.js';
import { drawPhotos } from './drawPhotos.js';
import type { PdfPhoto } from './loadPdfPhotos.js';
import {
  CONTENT_WIDTH,
  createPdf,
  drawSection,
  MARGIN,
  setTextStyle,
  type Pdf,
  type Row,
} from './pdfLayout.js';

interface ReportPdfInput {
  report: Report;
  companyName: string;
  photos: PdfPhoto[];
  timeZone: string;
}

function drawFooters(pdf: Pdf, text: string): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const top = pdf.switchToPage(pageIndex).height - MARGIN;
    // Without a height, text below the bottom margin would start a new page.
    const options = { width: CONTENT_WIDTH, height: MARGIN };
    setTextStyle(pdf, 'caption')
      .text(text, MARGIN, top, options)
      .text(`Page ${pageIndex + 1} of ${pageCount}`, MARGIN, top, { ...options, align: 'right' });
  }
}

function listSummaryRows(report: Report, formatter: Intl.DateTimeFormat): Row[] {
  const clockNote = report.clockMismatch ? ' (time received; the phone’s clock was wrong)' : '';
  return [
    { label: 'Site', text: report.siteName },
    { label: 'Reported', text: `${formatter.format(report.reportedAt)}${clockNote}` },
    { label: 'Reported by', text: report.authorName },
    { label: 'Status', text: STATUS_LABELS[report.status] },
  ];
}

function listHistoryRows(report: Report, formatter: Intl.DateTimeFormat): Row[] {
  const events = [
    { revision: 1, at: report.reportedAt, text: `Reported by ${report.authorName}` },
    ...report.edits.map((edit) => ({ ...edit, text: `Edited by ${report.authorName}` })),
    ...report.statusChanges.map(({ revision, at, from, to, byName }) => ({
      revision,
      at,
      text: `${STATUS_LABELS[from]} → ${STATUS_LABELS[to]}, by ${byName}`,
    })),
  ];
  return events
    .sort((first, second) => first.revision - second.revision)
    .map(({ at, text }) => ({ label: formatter.format(at), text }));
}

/** Comments are internal, so they are left out of a document meant for a carrier or a customer. */
export function renderReportPdf(input: ReportPdfInput): Pdf {
  const { report, companyName, photos, timeZone } = input;
  const formatter = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  const title = `Report #${report.reportNumber}`;
  const pdf = createPdf({ Title: `${title}: ${report.moduleName}`, Author: companyName });

  drawHeader(pdf, report, companyName);
  drawSection(pdf, 'Summary', listSummaryRows(report, formatter));
  drawSection(pdf, 'Details', describeFieldValues(report));
  drawPhotos(pdf, photos);
  drawSection(pdf, 'Scanned label', describeLabelValues(report.labelValues));
  drawSection(pdf, 'History', listHistoryRows(report, formatter));
  drawFooters(
    pdf,
    `${title} · Created with Floortag on ${formatter.format()} · Times in ${timeZone}`,
  );
  pdf.end();
  return pdf;
}

import type { Report } from '../../reports/reports.schemas.js';
import { LOGO_PATH } from '../../templates.js';
import {
  COLORS,
  CONTENT_WIDTH,
  drawRule,
  drawValue,
  MARGIN,
  setTextStyle,
  type Pdf,
} from './pdfLayout.js';

const LOGO_SIZE = 42;
const GAP = 14;
const CARD_RADIUS = 12;

function drawReferenceCard(pdf: Pdf, reference: string): void {
  const left = MARGIN + GAP;
  const top = pdf.y + GAP;
  const options = { width: CONTENT_WIDTH - 2 * GAP };
  const labelHeight = setTextStyle(pdf, 'label').currentLineHeight();
  const referenceHeight = setTextStyle(pdf, 'reference').heightOfString(reference, options);
  const height = labelHeight + referenceHeight + 2 * GAP;

  pdf.roundedRect(MARGIN, top, CONTENT_WIDTH, height, CARD_RADIUS).fill(COLORS.accentFill);
  setTextStyle(pdf, 'label').text('Reference', left, top + GAP);
  drawValue(setTextStyle(pdf, 'reference'), reference, left, pdf.y, options);
  pdf.y = top + height;
}

export function drawHeader(pdf: Pdf, report: Report, companyName: string): void {
  const options = { width: CONTENT_WIDTH - LOGO_SIZE - GAP };
  const subtitle = `${companyName} · Incident report #${report.reportNumber}`;
  pdf.image(LOGO_PATH, MARGIN + CONTENT_WIDTH - LOGO_SIZE, MARGIN, { width: LOGO_SIZE });
  setTextStyle(pdf, 'label').text(subtitle, MARGIN, MARGIN, options).moveDown(0.25);
  setTextStyle(pdf, 'title').text(report.moduleName, options);
  if (report.reference) {
    // A scanned reference may hold line breaks, with which the card could exceed the page.
    drawReferenceCard(pdf, report.reference.replace(/\s/g, ' '));
  } else {
    pdf.y += GAP;
    drawRule(pdf, COLORS.accent, 2);
  }
}

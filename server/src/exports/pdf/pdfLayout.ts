import { openSync } from 'fontkit';
import PDFDocument from 'pdfkit';
import { FONT_WEIGHTS, getFontPath } from '../../fonts.js';

export type Pdf = PDFKit.PDFDocument;

export const COLORS = {
  text: '#1C1917',
  secondaryText: '#6B645E',
  border: '#E7E3DE',
  fill: '#F4F3F1',
  accent: '#F58220',
  accentFill: '#FDEEDF',
};

/** Lengths are in points. */
export const MARGIN = 48;
const BOTTOM_MARGIN = 64;
const A4_WIDTH = 595.28;
export const CONTENT_WIDTH = A4_WIDTH - 2 * MARGIN;
const HEADING_HEIGHT = 44;
const LABEL_WIDTH = 170;
const ROW_PADDING = 6;
const MAX_UNSPLIT_HEIGHT = 240;

// The standard PDF fonts lack Greek, Cyrillic and many accented letters. Parsing a font takes
// longer than drawing a report, so all documents share these.
const FONTS = FONT_WEIGHTS.map((weight) => ({ weight, font: openSync(getFontPath(weight)) }));

const TEXT_STYLES = {
  title: { weight: '700Bold', size: 22, color: COLORS.text },
  reference: { weight: '700Bold', size: 17, color: COLORS.text },
  heading: { weight: '700Bold', size: 13, color: COLORS.text },
  body: { weight: '400Regular', size: 10, color: COLORS.text },
  label: { weight: '400Regular', size: 10, color: COLORS.secondaryText },
  caption: { weight: '400Regular', size: 8, color: COLORS.secondaryText },
};

export interface Row {
  label: string;
  text: string;
}

export function createPdf(info: PDFKit.DocumentInfo): Pdf {
  const margins = { top: MARGIN, left: MARGIN, right: MARGIN, bottom: BOTTOM_MARGIN };
  const pdf = new PDFDocument({ size: 'A4', margins, info, bufferPages: true });
  for (const { weight, font } of FONTS) {
    pdf.registerFont(weight, font);
  }
  return pdf;
}

export function setTextStyle(pdf: Pdf, style: keyof typeof TEXT_STYLES): Pdf {
  const { weight, size, color } = TEXT_STYLES[style];
  return pdf.font(weight, size).fillColor(color);
}

/** Starts a new page unless `height` fits on the current one. */
export function reserveHeight(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) {
    pdf.addPage();
  }
}

export function drawRule(pdf: Pdf, color: string, thickness: number): void {
  pdf.rect(MARGIN, pdf.y, CONTENT_WIDTH, thickness).fill(color);
}

/** Keeps the heading on the same page as the first `contentHeight` points below it. */
export function drawHeading(pdf: Pdf, heading: string, contentHeight: number): void {
  reserveHeight(pdf, HEADING_HEIGHT + contentHeight);
  const top = pdf.y;
  setTextStyle(pdf, 'heading').text(heading, MARGIN, top + HEADING_HEIGHT / 2);
  pdf.y = top + HEADING_HEIGHT;
}

/** Draws text that a user typed or scanned. */
export function drawValue(
  pdf: Pdf,
  text: string,
  left: number,
  top: number,
  options: PDFKit.Mixins.TextOptions,
): void {
  // Fonts have no glyph for control characters, such as the separator in a GS1 barcode.
  const printableText = text.replace(/(?!\n)\p{Control}/gu, ' ');
  // Inter's contextual alternates would print the lot number 12x34 with a multiplication sign.
  pdf.text(printableText, left, top, { ...options, features: { calt: false } });
}

const LABEL_OPTIONS = { width: LABEL_WIDTH - 2 * ROW_PADDING, lineGap: 1 };
const VALUE_OPTIONS = { width: CONTENT_WIDTH - LABEL_WIDTH, lineGap: 1 };

function measureRow(pdf: Pdf, { label, text }: Row): number {
  setTextStyle(pdf, 'body');
  const labelHeight = pdf.heightOfString(label, LABEL_OPTIONS);
  return Math.max(labelHeight, pdf.heightOfString(text, VALUE_OPTIONS)) + 2 * ROW_PADDING;
}

function drawRow(pdf: Pdf, row: Row): void {
  reserveHeight(pdf, measureRow(pdf, row));
  const top = pdf.y + ROW_PADDING;
  setTextStyle(pdf, 'label').text(row.label, MARGIN, top, LABEL_OPTIONS);
  const { page: labelPage, y: labelBottom } = pdf;
  drawValue(setTextStyle(pdf, 'body'), row.text, MARGIN + LABEL_WIDTH, top, VALUE_OPTIONS);
  // A value with many line breaks continues on later pages.
  pdf.y = (pdf.page === labelPage ? Math.max(labelBottom, pdf.y) : pdf.y) + ROW_PADDING;
  drawRule(pdf, COLORS.border, 0.5);
}

/** Only a section taller than `MAX_UNSPLIT_HEIGHT` is split across pages. */
export function drawSection(pdf: Pdf, heading: string, rows: Row[]): void {
  if (rows.length === 0) {
    return;
  }
  const height = rows.reduce((sum, row) => sum + measureRow(pdf, row), 0);
  drawHeading(pdf, heading, Math.min(height, MAX_UNSPLIT_HEIGHT));
  for (const row of rows) {
    drawRow(pdf, row);
  }
}

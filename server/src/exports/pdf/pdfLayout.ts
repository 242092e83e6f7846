import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

export const COLORS = {
  text: '#1C1917',
  secondaryText: '#6B645E',
  border: '#E7E3DE',
  fill: '#F4F3F1',
  accent: '#F58220',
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

const TEXT_STYLES = {
  title: { weight: '700Bold', size: 22, color: COLORS.text },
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
  // The standard PDF fonts lack Greek, Cyrillic and many accented letters.
  for (const { weight } of Object.values(TEXT_STYLES)) {
    const fontSpecifier = `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
    pdf.registerFont(weight, createRequire(import.meta.url).resolve(fontSpecifier));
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

/** Fonts have no glyph for control characters, such as the separator in a GS1 barcode. */
function replaceControlCharacters(text: string): string {
  return text.replace(/(?!\n)\p{Control}/gu, ' ');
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
  const text = replaceControlCharacters(row.text);
  // Inter's contextual alternates would print the lot number 12x34 with a multiplication sign.
  const options = { ...VALUE_OPTIONS, features: { calt: false } };
  setTextStyle(pdf, 'body').text(text, MARGIN + LABEL_WIDTH, top, options);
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

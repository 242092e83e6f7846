import type { PdfPhoto } from './loadPdfPhotos.js';
import {
  COLORS,
  CONTENT_WIDTH,
  drawHeading,
  MARGIN,
  reserveHeight,
  setTextStyle,
  type Pdf,
} from './pdfLayout.js';

const COLUMN_COUNT = 2;
const GAP = 12;
const FRAME_WIDTH = (CONTENT_WIDTH - GAP) / COLUMN_COUNT;
const FRAME_HEIGHT = (FRAME_WIDTH * 3) / 4;
const CAPTION_HEIGHT = 12;
const ROW_HEIGHT = FRAME_HEIGHT + CAPTION_HEIGHT + GAP;

function drawPhoto(pdf: Pdf, photo: PdfPhoto, left: number, top: number): void {
  pdf.rect(left, top, FRAME_WIDTH, FRAME_HEIGHT).fill(COLORS.fill);
  if ('jpeg' in photo) {
    // A photo is evidence, so it is fitted and never cropped.
    pdf.image(photo.jpeg, left, top, {
      fit: [FRAME_WIDTH, FRAME_HEIGHT],
      align: 'center',
      valign: 'center',
    });
  } else {
    setTextStyle(pdf, 'label').text(photo.placeholder, left, top + FRAME_HEIGHT / 2, {
      width: FRAME_WIDTH,
      align: 'center',
      baseline: 'middle',
    });
  }
  setTextStyle(pdf, 'caption').text(photo.caption, left, top + FRAME_HEIGHT + GAP / 3, {
    width: FRAME_WIDTH,
    height: CAPTION_HEIGHT,
    ellipsis: true,
  });
}

export function drawPhotos(pdf: Pdf, photos: PdfPhoto[]): void {
  if (photos.length > 0) {
    drawHeading(pdf, 'Photos', ROW_HEIGHT);
  }
  for (let startIndex = 0; startIndex < photos.length; startIndex += COLUMN_COUNT) {
    reserveHeight(pdf, ROW_HEIGHT);
    const top = pdf.y;
    photos.slice(startIndex, startIndex + COLUMN_COUNT).forEach((photo, columnIndex) => {
      drawPhoto(pdf, photo, MARGIN + columnIndex * (FRAME_WIDTH + GAP), top);
    });
    pdf.y = top + ROW_HEIGHT;
  }
}

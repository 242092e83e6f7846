import sharp from 'sharp';
import type { Config } from '../../config.js';
import { readPhotoFile } from '../../photos/photoFiles.js';
import type { Report } from '../../reports/reports.schemas.js';

type PhotoContent = { jpeg: Buffer } | { placeholder: string };
export type PdfPhoto = PhotoContent & { caption: string };

async function loadContent(config: Config, report: Report, photoId: string): Promise<PhotoContent> {
  const photo = report.photos.find(({ id }) => id === photoId);
  if (!photo) {
    return { placeholder: 'This photo has not arrived yet' };
  }
  const storedJpeg = await readPhotoFile(config, photo);
  try {
    // Re-encoding removes metadata, such as the GPS position, from a file that leaves the company.
    return {
      jpeg: await sharp(storedJpeg, { autoOrient: true, failOn: 'none' }).jpeg().toBuffer(),
    };
  } catch {
    return { placeholder: 'This photo is damaged' };
  }
}

/** Returns every photo that the report lists, in field order. */
export function loadPdfPhotos(config: Config, report: Report): Promise<PdfPhoto[]> {
  const photos = report.fields.flatMap((field) => {
    const value = report.values[field.id];
    const photoIds = Array.isArray(value) ? value : [];
    return photoIds.map(async (photoId, index) => ({
      caption: `${field.label} · ${index + 1} of ${photoIds.length}`,
      ...(await loadContent(config, report, photoId)),
    }));
  });
  return Promise.all(photos);
}

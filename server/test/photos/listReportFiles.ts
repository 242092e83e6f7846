import { readdir } from 'node:fs/promises';
import { environment } from '../support/testServer.js';

/** Lists the report's photos, thumbnails and temporary files. */
export async function listReportFiles(report) {
  const paths = await readdir(environment.PHOTO_DIRECTORY, { recursive: true });
  return paths.filter((path) => path.includes(report.id));
}

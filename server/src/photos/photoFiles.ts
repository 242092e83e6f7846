import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../config.js';
import { createThumbnail } from './jpeg.js';
import type { PhotoKey } from './photos.schemas.js';
import { writeFileDurably } from './writeFileDurably.js';

/** The first two digits of the report id spread the files over 256 directories. */
export function getPhotoPath(config: Config, { reportId, id }: PhotoKey): string {
  return path.join(config.PHOTO_DIRECTORY, reportId.slice(0, 2), `${reportId}_${id}.jpg`);
}

function getThumbnailPath(config: Config, photo: PhotoKey): string {
  return getPhotoPath(config, photo).replace(/\.jpg$/, '.thumbnail.jpg');
}

export function writePhotoFile(config: Config, photo: PhotoKey, jpeg: Buffer): Promise<void> {
  return writeFileDurably(getPhotoPath(config, photo), jpeg);
}

export function readPhotoFile(config: Config, photo: PhotoKey): Promise<Buffer> {
  return readFile(getPhotoPath(config, photo));
}

function isMissingFileError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

/** Creates the thumbnail on its first read, which keeps that cost out of the upload. */
export async function readThumbnailFile(config: Config, photo: PhotoKey): Promise<Buffer> {
  const thumbnailPath = getThumbnailPath(config, photo);
  try {
    return await readFile(thumbnailPath);
  } catch (error) {
    if (!isMissingFileError(error)) {
      throw error;
    }
  }
  const thumbnail = await createThumbnail(await readPhotoFile(config, photo));
  await writeFileDurably(thumbnailPath, thumbnail);
  return thumbnail;
}

export async function removePhotoFiles(config: Config, photo: PhotoKey): Promise<void> {
  await rm(getPhotoPath(config, photo), { force: true });
  await rm(getThumbnailPath(config, photo), { force: true });
}

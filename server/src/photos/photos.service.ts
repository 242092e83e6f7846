import type { Dependencies } from '../dependencies.js';
import { ApiError, NotFoundError } from '../http/errors.js';
import { createDeletedError, requireAuthorship } from '../reports/reportAccess.js';
import type { User } from '../users/users.schemas.js';
import { parseJpegSize } from './jpeg.js';
import {
  readPhotoFile,
  readThumbnailFile,
  removePhotoFiles,
  writePhotoFile,
} from './photoFiles.js';
import { deleteDuePhotoRows, dequeueDueRemovals } from './photoRemovals.repository.js';
import {
  addRemoteUrl,
  findUploadContext,
  insertPhoto,
  isPhotoReadable,
} from './photos.repository.js';
import type { Photo, PhotoKey, PhotoQuery } from './photos.schemas.js';

const REMOVAL_BATCH_SIZE = 100;

export async function uploadPhoto(
  { config, database }: Dependencies,
  caller: User,
  key: PhotoKey,
  jpeg: Buffer,
): Promise<{ photo: Photo; isCreated: boolean }> {
  const context = await findUploadContext(database, key);
  const { isListed, storedSize } = await requireAuthorship(database, caller, key.reportId, context);
  if (!isListed) {
    throw new ApiError('gone', `report ${key.reportId} does not list photo ${key.id}`);
  }
  if (storedSize) {
    return { photo: addRemoteUrl({ ...key, ...storedSize }), isCreated: false };
  }

  const photo = { ...key, ...(await parseJpegSize(jpeg)), bytes: jpeg.length };
  // The file is durable before its row exists, because the row alone acknowledges a replay.
  await writePhotoFile(config, key, jpeg);
  const isCreated = await insertPhoto(database, photo);
  const isReportDeleted = !isCreated && !(await findUploadContext(database, key));
  if (isReportDeleted) {
    await removePhotoFiles(config, key);
    throw createDeletedError(key.reportId);
  }
  return { photo: addRemoteUrl(photo), isCreated };
}

export async function downloadPhoto(
  { config, database }: Dependencies,
  caller: User,
  key: PhotoKey,
  { size }: PhotoQuery,
): Promise<Buffer> {
  if (!(await isPhotoReadable(database, caller, key))) {
    throw new NotFoundError('photo', key.id);
  }
  return size === 'thumbnail' ? readThumbnailFile(config, key) : readPhotoFile(config, key);
}

function removePhotoFileBatch({ config, database }: Dependencies): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const photos = await dequeueDueRemovals(transaction, REMOVAL_BATCH_SIZE);
    for (const photo of photos) {
      await removePhotoFiles(config, photo);
    }
    return photos.length;
  });
}

/** Removes the files of deleted reports, and of dropped photos whose retention has ended. */
export async function removeDeletedPhotoFiles(dependencies: Dependencies): Promise<void> {
  // The rows are deleted and committed first, so that a crash never leaves a row without its file.
  await deleteDuePhotoRows(dependencies.database);
  let removedCount: number;
  do {
    removedCount = await removePhotoFileBatch(dependencies);
  } while (removedCount > 0);
}

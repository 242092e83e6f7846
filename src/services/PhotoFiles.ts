import { randomUUID } from 'expo-crypto';
import { SerialQueue } from '../domain/SerialQueue';
import type { Adapters, JpegOptions, SourceImage } from './adapters';
import { logWarning } from './logWarning';
import { getCollectionKeyPrefix, getKeySuffix } from './storageKeys';

const MAX_PHOTO_EDGE_PX = 1600;
const MAX_PHOTO_BYTES = 1_000_000;
/** The lower qualities serve the rare photo that is still too large. */
const JPEG_QUALITIES = [0.7, 0.5, 0.3, 0.1];

function computeResize({ width, height }: SourceImage): JpegOptions['resize'] {
  if (Math.max(width, height) <= MAX_PHOTO_EDGE_PX) {
    return null;
  }
  return width >= height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX };
}

/** Imports photos into their report's directory, and deletes directories that nothing uses. */
export class PhotoFiles {
  private readonly retentions = new Set<{ reportId: string }>();
  // Resizing holds a full bitmap in memory, and a deletion must not overlap an import.
  private readonly fileQueue = new SerialQueue();

  constructor(
    private readonly adapters: Pick<Adapters, 'storage' | 'photoStorage' | 'imageEncoder'>,
    private readonly hasDraftInMemory: (reportId: string) => boolean,
  ) {}

  /** Returns the photo's id once its resized file is in durable storage. */
  importPhoto(reportId: string, image: SourceImage): Promise<string> {
    return this.fileQueue.runTask(async () => {
      const photoId = randomUUID();
      await this.adapters.photoStorage.movePhoto(
        await this.encodeWithinLimits(image),
        reportId,
        photoId,
      );
      return photoId;
    });
  }

  /**
   * Keeps the directory of an open form, which may have neither a draft nor a record. Call the
   * returned function once the form's writes to storage have finished.
   */
  retainDirectory(userId: string, reportId: string): () => Promise<void> {
    const retention = { reportId };
    this.retentions.add(retention);
    return () => {
      this.retentions.delete(retention);
      return this.deleteDirectoryIfUnused(userId, reportId);
    };
  }

  deleteDirectoryIfUnused(userId: string, reportId: string): Promise<void> {
    return this.deleteDirectories(async () => {
      // A save writes the record before it removes the draft, so the draft is read first.
      const entries = await this.adapters.storage.multiGet([
        getCollectionKeyPrefix(userId, 'draft') + reportId,
        getCollectionKeyPrefix(userId, 'outbox') + reportId,
      ]);
      return entries.every(([, value]) => value === null) ? [reportId] : [];
    });
  }

  /** Deletes each directory whose id no user's draft or record has, readable or not. */
  deleteOrphanedDirectories(): Promise<void> {
    return this.deleteDirectories(async () => {
      const reportIds = await this.adapters.photoStorage.listReportIds();
      const usedIds = new Set((await this.adapters.storage.getAllKeys()).map(getKeySuffix));
      return reportIds.filter((reportId) => !usedIds.has(reportId));
    });
  }

  private deleteDirectories(listUnusedReportIds: () => Promise<string[]>): Promise<void> {
    return this.fileQueue
      .runTask(async () => {
        // A form that is open now may save and close while storage is read.
        const retainedIds = new Set([...this.retentions].map(({ reportId }) => reportId));
        for (const reportId of await listUnusedReportIds()) {
          if (!retainedIds.has(reportId) && !this.hasDraftInMemory(reportId)) {
            await this.adapters.photoStorage.deleteDirectory(reportId);
          }
        }
      })
      .catch((error) => logWarning('Deleting photo directories', error));
  }

  private async encodeWithinLimits(image: SourceImage): Promise<string> {
    let source = image;
    for (const quality of JPEG_QUALITIES) {
      const jpeg = await this.adapters.imageEncoder.encodeJpeg(source.uri, {
        resize: computeResize(source),
        quality,
      });
      // A picker may report dimensions before EXIF rotation, so the result's own are checked.
      if (jpeg.bytes <= MAX_PHOTO_BYTES && computeResize(jpeg) === null) {
        return jpeg.uri;
      }
      source = jpeg;
    }
    throw new Error(`Image ${image.uri} exceeds ${MAX_PHOTO_BYTES} bytes at the lowest quality`);
  }
}

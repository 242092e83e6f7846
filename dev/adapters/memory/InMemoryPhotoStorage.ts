import type { PhotoStorage } from '../../../src/services/adapters';

interface StoredPhoto {
  reportId: string;
  /** Stands for the file's bytes. It is the URI that the file was moved from. */
  content: string;
}

export class InMemoryPhotoStorage implements PhotoStorage {
  readonly filesByUri = new Map<string, StoredPhoto>();
  /** Makes `movePhoto` reject. */
  isFull = false;

  async movePhoto(sourceUri: string, reportId: string, photoId: string): Promise<void> {
    if (this.isFull) {
      throw new Error(`Injected write failure for photo ${photoId}`);
    }
    this.filesByUri.set(this.getPhotoUri(reportId, photoId), { reportId, content: sourceUri });
  }

  getPhotoUri(reportId: string, photoId: string): string {
    return `file:///documents/${reportId}/${photoId}.jpg`;
  }

  async hasPhoto(reportId: string, photoId: string): Promise<boolean> {
    return this.filesByUri.has(this.getPhotoUri(reportId, photoId));
  }

  async listReportIds(): Promise<string[]> {
    return [...new Set([...this.filesByUri.values()].map(({ reportId }) => reportId))];
  }

  async deleteDirectory(reportId: string): Promise<void> {
    for (const [uri, photo] of this.filesByUri) {
      if (photo.reportId === reportId) {
        this.filesByUri.delete(uri);
      }
    }
  }
}

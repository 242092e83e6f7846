import { randomUUID } from 'node:crypto';
import type {
  ImageEncoder,
  JpegOptions,
  PhotoLibrary,
  SourceImage,
} from '../../../src/services/adapters';

export function createSourceImage(overrides?: Partial<SourceImage>): SourceImage {
  return { uri: `file:///cache/${randomUUID()}.jpg`, width: 1600, height: 1200, ...overrides };
}

/** Keeps the URI, so that a test can trace an uploaded file back to its source. */
export class FakeImageEncoder implements ImageEncoder {
  async encodeJpeg(uri: string, _options: JpegOptions): Promise<SourceImage & { bytes: number }> {
    return { ...createSourceImage({ uri }), bytes: 300_000 };
  }
}

export class FakePhotoLibrary implements PhotoLibrary {
  /** What the user selects in the picker. No images means that they cancel. */
  selectedImages = [createSourceImage()];
  /** What the user selected while Android had destroyed the activity. */
  recoverableImages: SourceImage[] = [];

  async pickImages(maxCount: number): Promise<SourceImage[]> {
    return this.selectedImages.slice(0, maxCount);
  }

  async recoverPickedImages(): Promise<SourceImage[]> {
    return this.recoverableImages.splice(0);
  }
}

import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { ImageEncoder } from '../services/adapters';
import { deleteTemporaryEntry } from './temporaryFiles';

/** Each source is a temporary file of several megabytes that is encoded once, so it is deleted. */
export const imageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri, { resize, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    let image: ImageRef | undefined;
    try {
      if (resize) {
        context.resize(resize);
      }
      image = await context.renderAsync();
      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      return { uri, width, height, bytes: new File(uri).size };
    } finally {
      // Both objects hold a bitmap in native memory until they are released or collected.
      image?.release();
      context.release();
      deleteTemporaryEntry(new File(sourceUri));
    }
  },
};

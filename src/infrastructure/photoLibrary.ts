import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PhotoLibrary, SourceImage } from '../services/adapters';

function listImages({ assets }: ImagePickerResult): SourceImage[] {
  return (assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }));
}

/** The system picker runs in its own process on both platforms, so it needs no permission. */
export const photoLibrary: PhotoLibrary = {
  async pickImages(maxCount) {
    // A selectionLimit of 0 means no limit.
    if (maxCount < 1) {
      return [];
    }
    return listImages(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
      }),
    );
  },
  async recoverPickedImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listImages(result) : [];
  },
};

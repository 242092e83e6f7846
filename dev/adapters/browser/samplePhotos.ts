import type { PhotoStorage, SourceImage } from '../../../src/services/adapters';
import carton from '../../sample-photos/carton.jpg';
import dock from '../../sample-photos/dock.jpg';
import pallet from '../../sample-photos/pallet.jpg';
import spill from '../../sample-photos/spill.jpg';

const KEY_PREFIX = 'preview:photo/';

/** Loads the photos into memory, so that they stay available while the browser is offline. */
export function loadSamplePhotos(): Promise<SourceImage[]> {
  return Promise.all(
    [pallet, carton, spill, dock].map(async ({ uri, width, height }) => {
      const response = await fetch(uri);
      return { uri: URL.createObjectURL(await response.blob()), width, height };
    }),
  );
}

/** Stores the index of the sample that each photo is, which survives a reload. */
export function createSamplePhotoStorage(samples: SourceImage[]): PhotoStorage {
  function listKeys(keyPrefix: string): string[] {
    return Object.keys(localStorage).filter((key) => key.startsWith(keyPrefix));
  }

  return {
    async movePhoto(sourceUri, reportId, photoId) {
      const sampleIndex = samples.findIndex(({ uri }) => uri === sourceUri);
      localStorage.setItem(`${KEY_PREFIX}${reportId}/${photoId}`, String(sampleIndex));
    },
    getPhotoUri(reportId, photoId) {
      const sampleIndex = localStorage.getItem(`${KEY_PREFIX}${reportId}/${photoId}`) ?? -1;
      return samples[Number(sampleIndex)]?.uri ?? 'blob:missing';
    },
    hasPhoto: async (reportId, photoId) => `${KEY_PREFIX}${reportId}/${photoId}` in localStorage,
    listReportIds: async () => listKeys(KEY_PREFIX).map((key) => key.split('/')[1] ?? ''),
    async deleteDirectory(reportId) {
      listKeys(KEY_PREFIX + reportId).forEach((key) => localStorage.removeItem(key));
    },
  };
}

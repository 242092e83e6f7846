import AsyncStorage from '@react-native-async-storage/async-storage';
import type {
  Adapters,
  FileTransfer,
  NetworkMonitor,
  Sharing,
} from '../../../src/services/adapters';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createSampleCamera } from './sampleCamera';
import { createSamplePhotoStorage, loadSamplePhotos } from './samplePhotos';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

const network: NetworkMonitor = {
  checkConnection: async () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

const fileTransfer: FileTransfer = {
  async uploadFile(fileUri, { url, headers, signal }) {
    const response = await fetch(url, {
      method: 'PUT',
      headers,
      signal,
      body: await readBlob(fileUri),
    });
    return { status: response.status, body: await response.text() };
  },
  async downloadFile(fileName, { url, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) {
      throw new Error(`Download of ${fileName} returned status ${response.status}`);
    }
    const blob = await response.blob();
    onProgress(blob.size, blob.size);
    return `${URL.createObjectURL(blob)}#${fileName}`;
  },
  clearCaches: async () => undefined,
};

const sharing: Sharing = {
  async shareFile(fileUri) {
    const [href, download] = fileUri.split('#');
    Object.assign(document.createElement('a'), { href, download }).click();
  },
  shareText: (text) => navigator.clipboard.writeText(text),
};

export async function createBrowserAdapters(): Promise<Adapters> {
  const samples = await loadSamplePhotos();
  return {
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    network,
    photoStorage: createSamplePhotoStorage(samples),
    imageEncoder: {
      // The samples are within the limits already, so they pass through unchanged.
      async encodeJpeg(uri) {
        const blob = await readBlob(uri);
        const { width, height } = await createImageBitmap(blob);
        return { uri, width, height, bytes: blob.size };
      },
    },
    photoLibrary: {
      pickImages: async () => samples.slice(-1),
      recoverPickedImages: async () => [],
    },
    fileTransfer,
    sharing,
    camera: createSampleCamera(samples),
    DatePicker: BrowserDatePicker,
  };
}

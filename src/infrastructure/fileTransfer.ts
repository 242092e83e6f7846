import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { FileTransfer } from '../services/adapters';
import {
  deleteTemporaryEntry,
  deleteTemporaryFiles,
  DOWNLOAD_DIRECTORY_NAME,
} from './temporaryFiles';

/** The default iOS background session waits for a connection instead of failing. */
const SESSION_TYPE = 'foreground';

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The download was aborted')));
  });
}

export const fileTransfer: FileTransfer = {
  async uploadFile(fileUri, { url, headers, signal, onProgress }) {
    const { status, body } = await new File(fileUri).upload(url, {
      httpMethod: 'PUT',
      sessionType: SESSION_TYPE,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    });
    return { status, body };
  },

  async downloadFile(fileName, { url, headers, signal, onProgress }) {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    // Only the latest download is kept.
    deleteTemporaryEntry(directory);
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    // On Android, File.downloadFileAsync fails after 10 s without data, before our own timeout.
    const task = File.createDownloadTask(url, file, {
      sessionType: SESSION_TYPE,
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
    });
    // The Android task never settles when it is cancelled between two reads.
    await Promise.race([task.downloadAsync(), rejectOnAbort(signal)]);
    return file.uri;
  },

  async clearCaches() {
    deleteTemporaryFiles();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

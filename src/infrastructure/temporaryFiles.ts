import { Directory, Paths, type File } from 'expo-file-system';
import { logWarning } from '../services/logWarning';

export const DOWNLOAD_DIRECTORY_NAME = 'Downloads';

/** expo-camera, expo-image-picker and expo-image-manipulator never delete the files they write. */
const TEMPORARY_DIRECTORY_NAMES = [
  'Camera',
  'ImagePicker',
  'ImageManipulator',
  DOWNLOAD_DIRECTORY_NAME,
];

/** Deletes `entry` if it is in the cache directory. A failure never fails the caller's operation. */
export function deleteTemporaryEntry(entry: File | Directory): void {
  try {
    if (entry.uri.startsWith(Paths.cache.uri) && entry.exists) {
      entry.delete();
    }
  } catch (error) {
    logWarning(`Deleting ${entry.uri}`, error);
  }
}

/** Call only while no form is open: at process start and at sign-out. */
export function deleteTemporaryFiles(): void {
  for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
    deleteTemporaryEntry(new Directory(Paths.cache, directoryName));
  }
}

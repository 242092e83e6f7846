import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStorage } from '../services/adapters';

const PHOTO_DIRECTORY_NAME = 'photos';

// The iOS container path can change with an update, so paths are resolved on use and never stored.
function getReportDirectory(reportId: string): Directory {
  return new Directory(Paths.document, PHOTO_DIRECTORY_NAME, reportId);
}

function getPhotoFile(reportId: string, photoId: string): File {
  return new File(getReportDirectory(reportId), `${photoId}.jpg`);
}

export const photoStorage: PhotoStorage = {
  async movePhoto(sourceUri, reportId, photoId) {
    getReportDirectory(reportId).create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(getPhotoFile(reportId, photoId));
  },
  getPhotoUri: (reportId, photoId) => getPhotoFile(reportId, photoId).uri,
  hasPhoto: async (reportId, photoId) => getPhotoFile(reportId, photoId).exists,
  async listReportIds() {
    const directory = new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof Directory).map(({ name }) => name);
  },
  async deleteDirectory(reportId) {
    const directory = getReportDirectory(reportId);
    if (directory.exists) {
      directory.delete();
    }
  },
};

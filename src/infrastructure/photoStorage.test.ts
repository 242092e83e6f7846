import { File, Paths } from 'expo-file-system';
import { photoStorage } from './photoStorage';

// jest-expo replaces the native file system with the in-memory one of expo-file-system.
afterEach(() => Paths.document.list().forEach((entry) => entry.delete()));

async function storePhoto(reportId, photoId) {
  const source = new File(Paths.cache, 'resized.jpg');
  source.write(`content of ${photoId}`);
  await photoStorage.movePhoto(source.uri, reportId, photoId);
}

it('keeps a photo when the operating system empties the cache directory', async () => {
  await storePhoto('report-1', 'photo-1');

  Paths.cache.list().forEach((entry) => entry.delete());

  const file = new File(photoStorage.getPhotoUri('report-1', 'photo-1'));
  expect(file.textSync()).toBe('content of photo-1');
});

it('leaves no source file behind', async () => {
  await storePhoto('report-1', 'photo-1');

  expect(Paths.cache.list()).toEqual([]);
});

it('lists no report before the first photo', async () => {
  expect(await photoStorage.listReportIds()).toEqual([]);
});

it('lists a report with two photos once', async () => {
  await storePhoto('report-1', 'photo-1');
  await storePhoto('report-1', 'photo-2');

  expect(await photoStorage.listReportIds()).toEqual(['report-1']);
});

it('deletes only the directory of the given report', async () => {
  await storePhoto('report-1', 'photo-1');
  await storePhoto('report-2', 'photo-2');

  await photoStorage.deleteDirectory('report-1');

  expect(await photoStorage.listReportIds()).toEqual(['report-2']);
});

it('resolves when the directory to delete does not exist', async () => {
  await expect(photoStorage.deleteDirectory('report-1')).resolves.toBeUndefined();
});

import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { fileTransfer } from './fileTransfer';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const PHOTO_URI = new File(Paths.document, 'photo.jpg').uri;

afterEach(() => jest.restoreAllMocks());

function createRequest(signal = new AbortController().signal) {
  const headers = { Authorization: 'Bearer token' };
  return { url: 'https://floortag.test/file', headers, signal, onProgress: jest.fn() };
}

function mockDownload(runDownload) {
  jest.spyOn(File, 'createDownloadTask').mockImplementation((_url, file, options) => ({
    downloadAsync: async () => runDownload(file, options),
  }));
}

describe('uploadFile', () => {
  it('sends a PUT in a foreground session', async () => {
    const upload = jest
      .spyOn(File.prototype, 'upload')
      .mockResolvedValue({ status: 201, body: '' });
    const request = createRequest();

    await fileTransfer.uploadFile(PHOTO_URI, request);

    const { url, headers, signal } = request;
    expect(upload).toHaveBeenCalledWith(
      url,
      expect.objectContaining({ httpMethod: 'PUT', sessionType: 'foreground', headers, signal }),
    );
  });

  it('resolves with the status and body of an error response', async () => {
    const response = { status: 410, body: '{"code":"gone"}' };
    jest.spyOn(File.prototype, 'upload').mockResolvedValue({ ...response, headers: {} });

    expect(await fileTransfer.uploadFile(PHOTO_URI, createRequest())).toEqual(response);
  });

  it('reports progress', async () => {
    jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, { onProgress }) => {
      onProgress({ bytesSent: 100, totalBytes: 400 });
      return { status: 201, body: '' };
    });
    const request = createRequest();

    await fileTransfer.uploadFile(PHOTO_URI, request);

    expect(request.onProgress).toHaveBeenCalledWith(100, 400);
  });
});

describe('downloadFile', () => {
  it('returns a file that has the given name and the downloaded content', async () => {
    mockDownload((file, { headers }) => file.write(`for ${headers.Authorization}`));

    const file = new File(await fileTransfer.downloadFile('reports.csv', createRequest()));

    expect([file.name, file.textSync()]).toEqual(['reports.csv', 'for Bearer token']);
  });

  it('reports the progress of a response of unknown size', async () => {
    mockDownload((_file, { onProgress }) => onProgress({ bytesWritten: 100, totalBytes: -1 }));
    const request = createRequest();

    await fileTransfer.downloadFile('reports.csv', request);

    expect(request.onProgress).toHaveBeenCalledWith(100, -1);
  });

  it('deletes the previous download', async () => {
    mockDownload((file) => file.write('content'));
    const previousUri = await fileTransfer.downloadFile('january.csv', createRequest());

    await fileTransfer.downloadFile('february.csv', createRequest());

    expect(new File(previousUri).exists).toBe(false);
  });

  it('rejects on abort although the native task never settles', async () => {
    mockDownload(() => new Promise(jest.fn()));
    const controller = new AbortController();

    const download = fileTransfer.downloadFile('reports.csv', createRequest(controller.signal));
    controller.abort();

    await expect(download).rejects.toThrow('aborted');
  });
});

describe('clearCaches', () => {
  it.each([
    ['Camera', false],
    ['ImagePicker', false],
    ['ImageManipulator', false],
    ['Downloads', false],
    ['OtherLibrary', true],
  ])('leaves a file in %s: %s', async (directoryName, expectedToExist) => {
    const file = new File(Paths.cache, directoryName, 'file');
    file.create({ intermediates: true });

    await fileTransfer.clearCaches();

    expect(file.exists).toBe(expectedToExist);
  });

  it('clears both image caches', async () => {
    jest.clearAllMocks();

    await fileTransfer.clearCaches();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});

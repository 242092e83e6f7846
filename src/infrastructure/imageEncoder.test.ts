import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { imageEncoder } from './imageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { resize: { width: 1600 }, quality: 0.7 };

function createFixture(sourceDirectory = Paths.cache) {
  const source = new File(sourceDirectory, 'source.heic');
  source.write('source');
  const output = new File(Paths.cache, 'output.jpg');
  output.write(new Uint8Array(1234));
  const image = {
    saveAsync: jest.fn(async () => ({ uri: output.uri, width: 1600, height: 1200 })),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { source, output, context, image };
}

it('returns the dimensions and the size of the written file', async () => {
  const { source, output } = createFixture();

  const jpeg = await imageEncoder.encodeJpeg(source.uri, OPTIONS);

  expect(jpeg).toEqual({ uri: output.uri, width: 1600, height: 1200, bytes: 1234 });
});

it('encodes a JPEG with the given edge and quality', async () => {
  const { source, context, image } = createFixture();

  await imageEncoder.encodeJpeg(source.uri, OPTIONS);

  expect(context.resize).toHaveBeenCalledWith({ width: 1600 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

it('keeps the size when resize is null', async () => {
  const { source, context } = createFixture();

  await imageEncoder.encodeJpeg(source.uri, { ...OPTIONS, resize: null });

  expect(context.resize).not.toHaveBeenCalled();
});

it('releases both bitmaps when saving fails', async () => {
  const { source, context, image } = createFixture();
  image.saveAsync.mockRejectedValue(new Error('Disk full'));

  await expect(imageEncoder.encodeJpeg(source.uri, OPTIONS)).rejects.toThrow('Disk full');

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

it('deletes a source in the cache directory', async () => {
  const { source } = createFixture(Paths.cache);

  await imageEncoder.encodeJpeg(source.uri, OPTIONS);

  expect(source.exists).toBe(false);
});

it('keeps a source outside the cache directory', async () => {
  const { source } = createFixture(Paths.document);

  await imageEncoder.encodeJpeg(source.uri, OPTIONS);

  expect(source.exists).toBe(true);
});

import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { photoLibrary } from './photoLibrary';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const IMAGE = { uri: 'file:///cache/ImagePicker/1.jpg', width: 4000, height: 3000 };
const PICKED_RESULT = { canceled: false, assets: [{ ...IMAGE, fileName: '1.jpg' }] };
const CANCELED_RESULT = { canceled: true, assets: null };

beforeEach(() => jest.mocked(launchImageLibraryAsync).mockReset().mockResolvedValue(PICKED_RESULT));

it('returns the picked images', async () => {
  expect(await photoLibrary.pickImages(4)).toEqual([IMAGE]);
});

it('limits the selection to maxCount images', async () => {
  await photoLibrary.pickImages(4);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: 4,
    }),
  );
});

it('returns no images when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELED_RESULT);

  expect(await photoLibrary.pickImages(4)).toEqual([]);
});

it('does not open the picker when maxCount is 0', async () => {
  await photoLibrary.pickImages(0);

  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

it.each([
  ['a selection', PICKED_RESULT, [IMAGE]],
  ['null', null, []],
  ['an error', { code: 'ERR_FAILED_TO_READ', message: 'Unreadable file' }, []],
])('recovers the images of a pending result that is %s', async (_description, result, expected) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await photoLibrary.recoverPickedImages()).toEqual(expected);
});

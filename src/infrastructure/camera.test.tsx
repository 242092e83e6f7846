import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { camera } from './camera';

const { ScannerView, PhotoView } = camera;

beforeEach(() => jest.spyOn(CameraView.prototype, 'render').mockReturnValue(null));
afterEach(() => jest.restoreAllMocks());

function mockPermission(currentStatus, statusAfterRequest) {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue({ status: currentStatus });
  return jest
    .spyOn(Camera, 'requestCameraPermissionsAsync')
    .mockResolvedValue({ status: statusAfterRequest, granted: statusAfterRequest === 'granted' });
}

function getCameraProps() {
  return screen.UNSAFE_getByType(CameraView).props;
}

describe('requestPermission', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['undetermined', 'denied'],
  ])('maps the status %s after the dialog to %s', async (status, expectedPermission) => {
    mockPermission('undetermined', status);

    expect(await camera.requestPermission()).toBe(expectedPermission);
  });

  it('does not request a permission that is granted', async () => {
    const request = mockPermission('granted', 'granted');

    await camera.requestPermission();

    expect(request).not.toHaveBeenCalled();
  });
});

describe('ScannerView', () => {
  it('scans the symbologies of GS1 labels', () => {
    render(<ScannerView />);

    expect(getCameraProps().barcodeScannerSettings.barcodeTypes).toEqual(
      expect.arrayContaining(['code128', 'datamatrix', 'qr', 'ean13', 'itf14']),
    );
  });

  it('reports a barcode with its raw text', () => {
    const barcode = { type: 'code128', data: '10L1', raw: ']C110L1' };
    const onBarcode = jest.fn();
    render(<ScannerView onBarcode={onBarcode} />);

    getCameraProps().onBarcodeScanned({ ...barcode, cornerPoints: [] });

    expect(onBarcode).toHaveBeenCalledWith(barcode);
  });
});

describe('PhotoView', () => {
  it('reports that the camera is ready', () => {
    const onReady = jest.fn();
    render(<PhotoView onReady={onReady} />);

    getCameraProps().onCameraReady();

    expect(onReady).toHaveBeenCalled();
  });

  it('returns the file and dimensions of a picture', async () => {
    const image = { uri: 'file:///cache/Camera/1.jpg', width: 3000, height: 4000 };
    jest
      .spyOn(CameraView.prototype, 'takePictureAsync')
      .mockResolvedValue({ ...image, format: 'jpg' });
    const ref = createRef();
    render(<PhotoView ref={ref} />);

    expect(await ref.current.takePicture()).toEqual(image);
  });
});

describe.each([
  ['ScannerView', ScannerView],
  ['PhotoView', PhotoView],
])('%s', (_name, View) => {
  it('turns the torch on', () => {
    render(<View isTorchOn />);

    expect(getCameraProps().enableTorch).toBe(true);
  });

  it('reports a camera that does not start', () => {
    const onError = jest.fn();
    render(<View onError={onError} />);

    getCameraProps().onMountError({ message: 'Camera in use' });

    expect(onError).toHaveBeenCalled();
  });
});

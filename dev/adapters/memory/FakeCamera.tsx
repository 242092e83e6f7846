import { useEffect, useImperativeHandle, type ReactNode } from 'react';
import { View } from 'react-native';
import type {
  Camera,
  CameraBarcode,
  CameraPermission,
  PhotoViewProps,
  ScannerViewProps,
} from '../../../src/services/adapters';
import { createSourceImage } from './fakeImages';

/** Its views have the labels "Scanner view" and "Photo view". */
export class FakeCamera implements Camera {
  permission: CameraPermission = 'granted';
  hasOpenedSettings = false;
  /** The props of the mounted view: read `isTorchOn`, or call `onError`. */
  scannerProps: ScannerViewProps | null = null;
  photoProps: PhotoViewProps | null = null;
  readonly ScannerView = createScannerView(this);
  readonly PhotoView = createPhotoView(this);

  getPermission = async (): Promise<CameraPermission> => this.permission;

  requestPermission = this.getPermission;

  openSettings = async (): Promise<void> => {
    this.hasOpenedSettings = true;
  };

  presentBarcode(barcode: CameraBarcode | string): void {
    if (!this.scannerProps) {
      throw new Error('presentBarcode() needs a mounted ScannerView');
    }
    this.scannerProps.onBarcode(
      typeof barcode === 'string' ? { type: 'code128', data: barcode } : barcode,
    );
  }
}

function createScannerView(camera: FakeCamera): Camera['ScannerView'] {
  function attachView(props: ScannerViewProps): () => void {
    camera.scannerProps = props;
    return () => {
      camera.scannerProps = null;
    };
  }
  return function FakeScannerView(props: ScannerViewProps): ReactNode {
    useEffect(() => attachView(props), [props]);
    return <View aria-label="Scanner view" />;
  };
}

function createPhotoView(camera: FakeCamera): Camera['PhotoView'] {
  function attachView(props: PhotoViewProps): () => void {
    camera.photoProps = props;
    return () => {
      camera.photoProps = null;
    };
  }
  return function FakePhotoView(props: PhotoViewProps): ReactNode {
    const { ref, onReady } = props;
    useEffect(() => attachView(props), [props]);
    useEffect(onReady, [onReady]);
    useImperativeHandle(ref, () => ({ takePicture: async () => createSourceImage() }));
    return <View aria-label="Photo view" />;
  };
}

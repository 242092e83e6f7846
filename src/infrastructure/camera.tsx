import { Camera as ExpoCamera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import type {
  Camera,
  CameraPermission,
  PhotoViewProps,
  ScannerViewProps,
} from '../services/adapters';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'code128',
    'datamatrix',
    'qr',
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'itf14',
    'code39',
    'code93',
    'pdf417',
    'aztec',
    'codabar',
  ],
};

function ScannerView({ isTorchOn, onBarcode, onError }: ScannerViewProps): ReactNode {
  // Without the `autofocus` prop the camera focuses continuously; "on" would lock the focus.
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ type, data, raw }) => onBarcode({ type, data, raw })}
      onMountError={onError}
    />
  );
}

function PhotoView({ ref, isTorchOn, onReady, onError }: PhotoViewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) {
        throw new Error('takePicture was called after CameraView had unmounted');
      }
      return { uri: picture.uri, width: picture.width, height: picture.height };
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

async function getPermission(): Promise<CameraPermission> {
  return (await ExpoCamera.getCameraPermissionsAsync()).status;
}

export const camera: Camera = {
  getPermission,
  async requestPermission() {
    // An Android request pauses the activity even when it shows no dialog.
    if ((await getPermission()) === 'granted') {
      return 'granted';
    }
    return (await ExpoCamera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
  },
  openSettings: () => Linking.openSettings(),
  ScannerView,
  PhotoView,
};

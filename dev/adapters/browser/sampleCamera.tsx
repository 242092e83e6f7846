import { useEffect, useImperativeHandle, useState, type ReactNode } from 'react';
import { Image } from 'react-native';
import type {
  Camera,
  CameraPermission,
  PhotoViewProps,
  SourceImage,
} from '../../../src/services/adapters';
import { SampleScannerView } from './SampleScannerView';

/** Set this key in localStorage to simulate a refused permission. */
const DENIED_KEY = 'preview:isCameraDenied';

async function getPermission(): Promise<CameraPermission> {
  return localStorage.getItem(DENIED_KEY) ? 'denied' : 'granted';
}

export function createSampleCamera(samples: SourceImage[]): Camera {
  function SamplePhotoView({ ref, onReady }: PhotoViewProps): ReactNode {
    const [shotCount, setShotCount] = useState(0);
    const sample = samples[shotCount % samples.length] ?? { uri: '', width: 0, height: 0 };
    useEffect(onReady, [onReady]);
    useImperativeHandle(ref, () => ({
      async takePicture() {
        setShotCount(shotCount + 1);
        return sample;
      },
    }));
    return <Image source={{ uri: sample.uri }} style={{ flex: 1 }} />;
  }

  return {
    getPermission,
    requestPermission: getPermission,
    openSettings: async () => localStorage.removeItem(DENIED_KEY),
    ScannerView: SampleScannerView,
    PhotoView: SamplePhotoView,
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Adapters } from '../services/adapters';
import { AndroidDatePicker } from './AndroidDatePicker';
import { camera } from './camera';
import { fileTransfer } from './fileTransfer';
import { imageEncoder } from './imageEncoder';
import { IosDatePicker } from './IosDatePicker';
import { createNetworkMonitor } from './networkMonitor';
import { photoLibrary } from './photoLibrary';
import { photoStorage } from './photoStorage';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createNativeAdapters(): Adapters {
  return {
    storage: AsyncStorage,
    secureStorage,
    network: createNetworkMonitor(),
    photoStorage,
    imageEncoder,
    photoLibrary,
    fileTransfer,
    sharing,
    camera,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  };
}

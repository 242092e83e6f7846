import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'com.floortag.app';
const ACCENT_COLOR = '#F58220';
const CAMERA_PERMISSION = 'Floortag uses the camera to scan labels and photograph what you report.';

const config: ExpoConfig = {
  name: 'Floortag',
  slug: 'floortag',
  scheme: 'floortag',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: ACCENT_COLOR,
  // Neither platform backs up the outbox or the drafts. A restored draft would hold the id of a
  // report that the server already has, and the server would ignore its save as a duplicate.
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Floortag sends your reports to your company’s server, which may be on this network.',
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT_COLOR },
    // Expo's template and libraries declare these. The system photo picker needs none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#F4F3F1',
        dark: { image: './assets/splash.png', backgroundColor: '#141210' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Floortag adds the photos that you choose to your report.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    // The app is in English, and Android would mirror it on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    // A Bluetooth scanner that connects or sleeps changes `navigation`, which would close the form.
    ['./plugins/withAndroidConfigChanges', { names: ['navigation'] }],
    ['./plugins/withAsyncStorageSize', { sizeMegabytes: 200 }],
    ['./plugins/withAndroidAccentColor', { light: '#A34A00', dark: '#FFAD66' }],
  ],
};

export default config;

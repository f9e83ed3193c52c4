import type { ExpoConfig } from 'expo/config';

import englishPermissions from './assets/locales/en.json';
import { version } from './package.json';

const API_URL = process.env.API_URL;
const EAS_BUILD_PROFILE = process.env.EAS_BUILD_PROFILE;
const SENTRY_DSN = process.env.SENTRY_DSN;
const APPLICATION_ID = 'app.ankura.mobile';

const isReleaseBuild = EAS_BUILD_PROFILE !== undefined && EAS_BUILD_PROFILE !== 'development';
if (isReleaseBuild && !API_URL?.startsWith('https://')) {
  throw new Error(`API_URL must be an https:// address in the ${EAS_BUILD_PROFILE} profile`);
}

const cameraPermission = englishPermissions.ios.NSCameraUsageDescription;
const photosPermission = englishPermissions.ios.NSPhotoLibraryUsageDescription;

const config: ExpoConfig = {
  name: 'Ankura',
  slug: 'ankura',
  scheme: 'ankura',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: './assets/locales/en.json',
    si: './assets/locales/si.json',
    ta: './assets/locales/ta.json',
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // A database restored on another phone would repeat this phone's deviceId.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#00795C',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#00795C' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0F1413' },
      },
    ],
    'expo-localization',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    ...(SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
  ],
  extra: { apiUrl: API_URL, devServerPort: process.env.PORT ?? '8080', sentryDsn: SENTRY_DSN },
};

export default config;

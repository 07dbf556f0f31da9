import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.sheaf.library';
const ICON_BACKGROUND = '#004F49';
const PRIMARY_COLOR = '#005D56';
const LIGHT_BACKGROUND = '#F6F5F0';
const DARK_BACKGROUND = '#0E1514';
const FACE_ID_TEXT = 'Sheaf uses Face ID to unlock your library.';

const config: ExpoConfig = {
  name: 'Sheaf',
  slug: 'sheaf',
  scheme: 'sheaf',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Sheaf connects to your local network only when your AI endpoint or sync server is on it.',
      // The share sheet's Save Image action writes to the photo library in the app's name.
      NSPhotoLibraryAddUsageDescription: 'Sheaf adds an image to your photos when you choose to save it there.',
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND,
    },
    // Libraries and Expo's template declare these for features that Sheaf does not use.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    './plugins/withAndroidBackupRules',
    './plugins/withLegacyStorageLimit',
    // Mods run in reverse order, so this must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    // The generated sheaf://_sitemap screen is a development aid, and replaces the root layout with its lock.
    ['expo-router', { sitemap: false }],
    // The interface is English, and a mirrored layout would move highlights and covers away from their words.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 144,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Sheaf uses the camera to photograph documents for your library.',
        photosPermission: 'Sheaf copies the photos and videos that you choose into your library.',
        microphonePermission: false,
      },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_TEXT }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_TEXT, configureAndroidBackup: false }],
    // Android cannot allow HTTP by address range, so the app itself refuses http: URLs outside the local network.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
  ],
};

export default config;

import type { ExpoConfig } from 'expo/config';

import permissionTexts from './src/i18n/permission-texts.json';

const APPLICATION_ID = 'app.murmo';
const LIGHT_BACKGROUND = '#FBF2D8';
const DARK_BACKGROUND = '#1B1915';
const {
  NSCameraUsageDescription: CAMERA_PERMISSION,
  NSContactsUsageDescription: CONTACTS_PERMISSION,
  NSMicrophoneUsageDescription: MICROPHONE_PERMISSION,
  NSPhotoLibraryUsageDescription: PHOTOS_PERMISSION,
} = permissionTexts.en.ios;

const config: ExpoConfig = {
  name: 'Murmo',
  slug: 'murmo',
  scheme: 'murmo',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: permissionTexts,
  ios: {
    // Voice messages and calls continue while the screen is locked.
    infoPlist: { UIBackgroundModes: ['audio'] },
    bundleIdentifier: APPLICATION_ID,
  },
  android: {
    package: APPLICATION_ID,
    // The stored data is encrypted with a key that never leaves the phone's keystore.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
    // CallKeep's plugin omits these, which Android 14 requires of its foreground service.
    permissions: [
      'android.permission.FOREGROUND_SERVICE_MICROPHONE',
      'android.permission.FOREGROUND_SERVICE_PHONE_CALL',
      'android.permission.MANAGE_OWN_CALLS',
    ],
    blockedPermissions: [
      // Only the system holds this one; the call service requires it of its callers.
      'android.permission.BIND_TELECOM_CONNECTION_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    './plugins/with-call-service',
    '@config-plugins/react-native-callkeep',
    [
      '@config-plugins/react-native-webrtc',
      { cameraPermission: CAMERA_PERMISSION, microphonePermission: MICROPHONE_PERMISSION },
    ],
    // On Android this option adds a service for lock-screen controls, which Murmo does not show.
    [
      'expo-audio',
      { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false },
    ],
    ['expo-contacts', { contactsPermission: CONTACTS_PERMISSION }],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PERMISSION,
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    // No interface language is right-to-left, and mirroring would reverse the record gesture's layout.
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts), supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
  extra: { serverUrl: process.env.MURMO_SERVER_URL?.replace(/\/+$/, '') },
};

export default config;

const APP_ID = 'app.fernleaf.campus';
const TEAL = '#0D7377';

/** Asked for by Expo's template or by a library, and never used by the app. */
const UNUSED_PERMISSIONS = [
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Fernleaf',
  slug: 'fernleaf',
  version: require('./package.json').version,
  scheme: APP_ID,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: TEAL,
  locales: {
    de: {
      ios: {
        NSPhotoLibraryUsageDescription:
          'Fernleaf hängt das Foto, das du auswählst, an deine Mail an.',
      },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // The institution's own. Without it the app works, but gets no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: TEAL,
    },
    blockedPermissions: UNUSED_PERMISSIONS.map(name => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: TEAL },
    ],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: TEAL, defaultChannel: 'campus' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Fernleaf attaches the photo that you choose to your mail.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};

const APP_ID = 'app.fernleaf.campus';
/** The stores want a higher one with each upload. */
const BUILD_NUMBER = 1;
const TEAL = '#0D7377';

/** Asked for by Expo's template or by a library, and never used by the app. */
const UNUSED_PERMISSIONS = [
  'CAMERA',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_APP_BADGE',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
].map(name => `android.permission.${name}`);

/** These come with expo-notifications, for icon badges and install referrers, which we do without. */
const UNUSED_VENDOR_PERMISSIONS = [
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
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
        NSCameraUsageDescription:
          'Der Web-Campus kann ein Foto oder Video zum Hochladen aufnehmen.',
        NSMicrophoneUsageDescription: 'Der Web-Campus kann ein Video zum Hochladen aufnehmen.',
      },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // The institution's own. Without it the app works, but gets no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: TEAL,
    },
    blockedPermissions: [...UNUSED_PERMISSIONS, ...UNUSED_VENDOR_PERMISSIONS],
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
        // iOS offers the camera in any upload field of the web campus, and crashes without these.
        cameraPermission: 'The web campus can take a photo or video for an upload.',
        microphonePermission: 'The web campus can record a video for an upload.',
      },
    ],
  ],
};

import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.shiftbell';
const PRIMARY_COLOR = '#4f46e5';
const BRAND_COLOR = '#1e1b4b';
const CAMERA_PERMISSION =
  'Shiftbell uses the camera to add photos to checklists, procedures, posts and waste entries.';
const PHOTOS_PERMISSION =
  'Shiftbell lets you attach a photo to procedures, posts and waste entries.';
const LOCAL_NETWORK_PERMISSION = "Shiftbell connects to your venue's server on this network.";

// The app stops at launch without the first, and the stores require a link to the second.
const STORE_URL_VARIABLES = {
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
};

for (const [name, url] of Object.entries(STORE_URL_VARIABLES)) {
  if (process.env.EAS_BUILD && !url?.startsWith('https://')) {
    throw new Error(`A store build requires ${name} to start with https://.`);
  }
}

const config: ExpoConfig = {
  name: 'Shiftbell',
  slug: 'shiftbell',
  scheme: 'shiftbell',
  version: '0.6.0',
  platforms: ['ios', 'android'],
  // Tablets rotate: see src/shell/stackOptions.ts.
  orientation: 'portrait',
  primaryColor: PRIMARY_COLOR,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: LOCAL_NETWORK_PERMISSION,
      // A debug build loads its bundle over HTTP from the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // Without Firebase's configuration, Android issues no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A restored backup would replay another device's write queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // expo-secure-store's androidx.biometric adds these two; no value uses requireAuthentication.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // The generated /_sitemap screen lists every route's file, and any link can open it.
    ['expo-router', { sitemap: false }],
    'expo-font',
    // The text is English, and the roster's drag coordinates assume a left-to-right grid.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PERMISSION,
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
  ],
  extra: { eas: { projectId: process.env.EXPO_PROJECT_ID } },
};

export default config;

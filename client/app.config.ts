import type { ExpoConfig } from 'expo/config';

const night = '#11101C';

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const reasons = {
  NSCameraUsageDescription: [
    'Aplomb takes the before and after photos of your jobs.',
    'Aplomb prend les photos avant et après de vos interventions.',
  ],
  NSPhotoLibraryUsageDescription: [
    'Aplomb adds the photos that you choose to a job.',
    'Aplomb ajoute à une intervention les photos que vous choisissez.',
  ],
  NSMicrophoneUsageDescription: [
    'Aplomb records the reports that you dictate.',
    'Aplomb enregistre les comptes rendus que vous dictez.',
  ],
  NSSpeechRecognitionUsageDescription: [
    'Aplomb writes out the reports that you dictate.',
    'Aplomb transcrit les comptes rendus que vous dictez.',
  ],
  NSLocationWhenInUseUsageDescription: [
    'Your office sees where you are while a job is under way, and never on a break.',
    'Votre bureau voit votre position pendant une intervention, jamais pendant une pause.',
  ],
};

const reasonsIn = (column: 0 | 1): Record<string, string | undefined> =>
  Object.fromEntries(Object.entries(reasons).map(([key, words]) => [key, words[column]]));

const config: ExpoConfig = {
  name: 'Aplomb',
  slug: 'aplomb',
  scheme: 'aplomb',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: 'app.aplomb.field',
    supportsTablet: true,
    infoPlist: { ...reasonsIn(0), CFBundleAllowMixedLocalizations: true },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  locales: { fr: { ios: reasonsIn(1) } },
  android: {
    package: 'app.aplomb.field',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: night },
    // Customers' data must not reach a backup, where erasure cannot follow it.
    allowBackup: false,
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: night },
  plugins: [
    'expo-router',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: night }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: googleMapsApiKey, iosGoogleMapsApiKey: googleMapsApiKey },
    ],
    'expo-background-task',
    'expo-image-picker',
    'expo-speech-recognition',
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: '#E76124' }],
  ],
  extra: { googleMapsApiKey },
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;

import type { ExpoConfig } from 'expo/config';

const night = '#11101C';

const config: ExpoConfig = {
  name: 'Aplomb',
  slug: 'aplomb',
  scheme: 'aplomb',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'app.aplomb.field', supportsTablet: true },
  android: {
    package: 'app.aplomb.field',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: night },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: night },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production' } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: night }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;

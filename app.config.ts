import type { ExpoConfig } from 'expo/config';

/** The server's address. Phone builds need it; the web app uses the address that served it. */
const apiUrl = process.env.SRO_API_URL?.trim().replace(/\/+$/, '') || undefined;
const appId = process.env.SRO_APP_ID || 'app.storeroom.operations';
const plainHttp = apiUrl?.startsWith('http://') ?? false;

const blush = '#FFE4E8';
const crimson = '#8B0000';

const cameraPermission = 'The camera takes the photos and videos that you send in chat.';
const microphonePermission = 'The microphone records the voice messages and videos that you send in chat.';
const photosPermission = 'Your library is opened so that you can pick photos and videos to send in chat.';
const savePhotosPermission = 'The Overview image is saved to your photo library.';

const config: ExpoConfig = {
  name: 'Store Room Operations',
  slug: 'store-room-operations',
  scheme: 'storeroom',
  version: '0.1.0',
  icon: './assets/icon/icon.png',
  userInterfaceStyle: 'light',
  backgroundColor: blush,
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: "The app talks to your store's server on the store's network.",
      NSAppTransportSecurity: plainHttp
        ? { NSAllowsArbitraryLoads: true }
        : { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    // A backup restored to another phone would carry people's pay and replay its unsent changes.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon/foreground.png', backgroundColor: crimson },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-asset',
    'expo-font',
    'expo-document-picker',
    'expo-background-task',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-splash-screen', { image: './assets/icon/splash.png', imageWidth: 120, backgroundColor: blush }],
    ['expo-notifications', { icon: './assets/icon/notification.png', color: crimson }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    ['expo-av', { microphonePermission }],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
    ['expo-media-library', { photosPermission, savePhotosPermission, granularPermissions: [] }],
    ['expo-build-properties', { android: { usesCleartextTraffic: plainHttp } }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiUrl },
};

export default config;

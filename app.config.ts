import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.calmlane';
const BRAND_COLOR = '#0B7568';

const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const config: ExpoConfig = {
  name: 'Calmlane',
  slug: 'calmlane',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { UIRequiredDeviceCapabilities: ['arm64', 'gps', 'location-services'] },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 220, backgroundColor: BRAND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    '@maplibre/maplibre-react-native',
  ],
  experiments: { reactCompiler: true },
  extra: {
    apiBaseUrl: process.env.API_BASE_URL,
    coolFreeUntil: process.env.COOL_FREE_UNTIL,
    hasGoogleMapsKey: {
      ios: Boolean(iosGoogleMapsApiKey),
      android: Boolean(androidGoogleMapsApiKey),
    },
  },
};

export default config;

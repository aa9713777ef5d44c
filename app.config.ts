import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.calmlane';
const BRAND_COLOR = '#0B7568';
const NOTIFICATION_ICON = './assets/notification-icon.png';
const LOCATION_PERMISSION_TEXT =
  'Calmlane uses your location to plan routes from where you are, guide you and record your rides.';

const apiBaseUrl = process.env.API_BASE_URL;
/** A release does not start without the server's address. */
const isDevelopmentBuild = !apiBaseUrl;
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
    infoPlist: {
      UIRequiredDeviceCapabilities: ['arm64', 'gps', 'location-services'],
      // For voice prompts under a locked screen. The plugins add their own modes.
      UIBackgroundModes: ['audio'],
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        // Metro and the development server use plain HTTP.
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    // A cloud backup would copy the rider's tracks off the phone.
    allowBackup: false,
    // For persisted location jobs, the timed weather notification and hazard alerts.
    permissions: [
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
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
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION_TEXT,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    'expo-background-task',
    'expo-localization',
    'expo-sharing',
    '@react-native-community/datetimepicker',
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    '@maplibre/maplibre-react-native',
  ],
  experiments: { reactCompiler: true },
  extra: {
    apiBaseUrl,
    coolFreeUntil: process.env.COOL_FREE_UNTIL,
    hasGoogleMapsKey: {
      ios: Boolean(iosGoogleMapsApiKey),
      android: Boolean(androidGoogleMapsApiKey),
    },
  },
};

export default config;

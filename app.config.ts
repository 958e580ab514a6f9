import type { ExpoConfig } from 'expo/config';
import englishLocale from './assets/locales/en.json';
import { version } from './package.json';

// The config loader cannot import TypeScript from src/. A test compares these with their sources.
const LANGUAGES = ['pt', 'it', 'es', 'en', 'fr', 'de'];
const BACKGROUND_COLOR = '#121212';

const APPLICATION_ID = 'app.etapa.tripmeter';

const config: ExpoConfig = {
  name: 'Etapa',
  slug: 'etapa',
  version,
  orientation: 'landscape',
  platforms: ['android', 'ios'],
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // An iPad app that supports Split View must support portrait too.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: [
      // expo-task-manager schedules persisted jobs, which crash the app without this permission.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.POST_NOTIFICATIONS',
    ],
    blockedPermissions: [
      // withAndroidPrivacy gives INTERNET back to debug builds, for Metro.
      'android.permission.INTERNET',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    './plugins/withAndroidPrivacy',
    './plugins/withSensorLandscape',
    './plugins/withoutBackgroundFetch',
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishLocale.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          englishLocale.ios.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/images/notification.png',
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-screen-orientation', { initialOrientation: 'LANDSCAPE' }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default config;

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { version } from './package.json';

/** Android's default of 6 MB holds about 18,000 events. This is a ceiling, not space set aside. */
const STORAGE_LIMIT_MB = 1024;
const LIGHT = '#FFFFFF';
const DARK = '#080808';

const withLargeStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return gradle;
  });

/**
 * A Bluetooth EID reader that connects or sleeps changes Android's `navigation` configuration. Unless
 * the activity declares that change, Android recreates it, and the entry in progress is lost.
 */
const withNavigationConfigChange: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults).$;
    const configChanges = new Set(activity['android:configChanges']?.split('|')).add('navigation');
    activity['android:configChanges'] = [...configChanges].join('|');
    return manifest;
  });

const identifier = process.env.APP_IDENTIFIER || 'app.headgate.ranch';
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;

const appConfig: ExpoConfig = {
  name: 'Headgate',
  slug: 'headgate',
  version,
  platforms: ['android', 'ios'],
  // The chute's keypad does not fit a phone in landscape. An iPad rotates regardless.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: identifier,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: identifier,
    versionCode: 1,
    // A backup would hand the sign-in and the ranch's records to a third party.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DARK,
    },
    // Expo's template asks for these. WRITE_EXTERNAL_STORAGE stays: the camera needs it before Android 10.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: LIGHT,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Headgate uses the camera to add a photo to an animal’s record.',
        photosPermission: 'Headgate adds the photos that you choose to an animal’s record.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Headgate uses your location to map fields and place rain gauges.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    // The app is in English, so a right-to-left system language must not mirror its keypad or maps.
    ['expo-localization', { supportsRTL: false }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  experiments: { reactCompiler: true },
};

export default withNavigationConfigChange(withLargeStorage(appConfig));

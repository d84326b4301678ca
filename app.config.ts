import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

const BRAND_COLOR = '#dc2626';
const SOUND_DIRECTORY = './assets/sounds';

/** docs/native-builds.md describes each variable. */
const REQUIRED_VARIABLES = {
  ios: ['IOS_BUNDLE_ID'],
  android: ['ANDROID_PACKAGE', 'GOOGLE_SERVICES_JSON', 'GOOGLE_MAPS_API_KEY'],
};
const { env } = process;
const buildNumber = env.BUILD_NUMBER || '1';

/** Fails `expo prebuild` only, so that bundling needs no operator values. */
function withRequiredVariables(expoConfig: ExpoConfig, platform: keyof typeof REQUIRED_VARIABLES): ExpoConfig {
  return withDangerousMod(expoConfig, [
    platform,
    (modConfig) => {
      const missingNames = REQUIRED_VARIABLES[platform].filter((name) => !env[name]);
      if (missingNames.length > 0) throw new Error(`The ${platform} build requires ${missingNames.join(', ')}`);
      return modConfig;
    },
  ]);
}

const config: ExpoConfig = {
  name: 'Rousewell',
  slug: 'rousewell',
  scheme: 'rousewell',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',

  ios: {
    bundleIdentifier: env.IOS_BUNDLE_ID,
    buildNumber,
    config: { usesNonExemptEncryption: false },
    associatedDomains: env.PASSKEY_RELYING_PARTY_ID ? [`webcredentials:${env.PASSKEY_RELYING_PARTY_ID}`] : undefined,
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      // Signing fails until Apple grants this one, so a build can lack it only by an explicit choice.
      ...(env.IOS_CRITICAL_ALERTS !== 'false' && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
  },

  android: {
    package: env.ANDROID_PACKAGE,
    versionCode: Number(buildNumber),
    googleServicesFile: env.GOOGLE_SERVICES_JSON,
    // A restored backup would give a second phone the same installation id and session.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.POST_NOTIFICATIONS', 'android.permission.ACCESS_NOTIFICATION_POLICY'],
    // expo-image-picker needs the storage permissions for the camera below Android 10, so they stay.
    blockedPermissions: ['android.permission.ACCESS_BACKGROUND_LOCATION', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },

  plugins: [
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: BRAND_COLOR,
        sounds: readdirSync(path.join(__dirname, SOUND_DIRECTORY))
          .filter((fileName) => fileName.endsWith('.wav'))
          .map((fileName) => `${SOUND_DIRECTORY}/${fileName}`),
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 120,
        backgroundColor: '#f8fafc',
        dark: { backgroundColor: '#020817' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Rousewell adds your position to alerts that you raise, so that help finds you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Rousewell uses the camera for your profile picture and for photos that you add to an alert.',
        photosPermission: 'Rousewell uses the photos that you choose as your profile picture or add to an alert.',
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: env.GOOGLE_MAPS_API_KEY }],
  ],
};

export default withRequiredVariables(withRequiredVariables(config, 'ios'), 'android');

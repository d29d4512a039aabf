import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.prizetally.app';
const BRAND_BACKGROUND_COLOR = '#001480';

const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
  'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
  'GOOGLE_MAPS_IOS_API_KEY',
  'GOOGLE_MAPS_ANDROID_API_KEY',
];

function assertSettingsPresent(): void {
  const missingNames = REQUIRED_SETTINGS.filter((name) => !process.env[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`Set ${missingNames.join(', ')} in the environment or in mobile/.env`);
  }
}

/** Google's iOS URL scheme is the client id with its dot-separated parts reversed. */
function getGoogleUrlScheme(): string | undefined {
  return process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
}

export default function createConfig(): ExpoConfig {
  assertSettingsPresent();
  return {
    name: 'PrizeTally',
    slug: 'prizetally',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: APPLICATION_ID, usesAppleSignIn: true },
    android: {
      package: APPLICATION_ID,
      // The stored session and ticket log must not be copied to a cloud backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon-foreground.png',
        monochromeImage: './assets/adaptive-icon-foreground.png',
        backgroundImage: './assets/adaptive-icon-background.png',
      },
      blockedPermissions: [
        'android.permission.RECORD_AUDIO',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      'expo-apple-authentication',
      ['@react-native-google-signin/google-signin', { iosUrlScheme: getGoogleUrlScheme() }],
      [
        'expo-splash-screen',
        {
          image: './assets/adaptive-icon-foreground.png',
          imageWidth: 240,
          backgroundColor: BRAND_BACKGROUND_COLOR,
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission: 'PrizeTally uses the camera to read the barcode on your ticket.',
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'PrizeTally uses your location to center the map. It never leaves your phone.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        },
      ],
    ],
  };
}

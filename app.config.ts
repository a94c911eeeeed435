import type { ExpoConfig } from 'expo/config';
import englishStrings from './config/locales/en.json';
import unusedPermissions from './config/unusedAndroidPermissions.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.nieselo';

const config: ExpoConfig = {
  name: 'Nieselo',
  slug: 'nieselo',
  scheme: 'nieselo',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: { en: './config/locales/en.json', de: './config/locales/de.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [`group.${APPLICATION_ID}`] },
    infoPlist: {
      NSSupportsLiveActivities: true,
      BGTaskSchedulerPermittedIdentifiers: ['app.nieselo.widget-refresh'],
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/monochrome-icon.png',
      backgroundColor: '#0A1F3D',
    },
    // The names of the places stay on the phone.
    allowBackup: false,
    // expo-task-manager schedules persisted jobs but does not declare their permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // Libraries and the project template declare these; the app uses none of them.
    blockedPermissions: Object.values(unusedPermissions).flat(),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishStrings.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          englishStrings.ios.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification-icon.png',
        color: '#1C93C4',
        enableBackgroundRemoteNotifications: true,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F4EEE3',
        dark: { image: './assets/icons/splash-icon-dark.png', backgroundColor: '#07132B' },
      },
    ],
    '@maplibre/maplibre-react-native',
    '@bacons/apple-targets',
    './targets/plugin/withSharedDirectories.js',
    './config/withAndroidWidgets.js',
  ],
};

export default config;

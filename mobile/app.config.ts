import type { ExpoConfig } from 'expo/config';

const APP_ID = 'ph.kapitaso.app';
const TEAL = '#0B5369';

const API_URL = process.env.EXPO_PUBLIC_API_URL;
const ANDROID_MAPS_KEY = process.env.ANDROID_MAPS_KEY;
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;

const server = API_URL ? new URL(API_URL) : null;
/** Phones verify app links over HTTPS only. */
const linkHost = server?.protocol === 'https:' ? server.hostname : null;
/** A dot stands for one character of a dog's id, so its poster and picture stay in the browser. */
const LINKED_PATHS = [{ pathPattern: `/d/${'.'.repeat(36)}` }, { pathPrefix: '/app/' }];
const reportsCrashes = Boolean(GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST);

const crashPlugins: ExpoConfig['plugins'] = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

/** The reasons in iOS's permission prompts. Android words its own. */
const REASONS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Kapitaso reads your location once to place a pin or centre the map. Only a pin you confirm is shared.',
    NSCameraUsageDescription: 'Kapitaso uses the camera to photograph a stray or your own pet.',
    NSPhotoLibraryUsageDescription: 'Kapitaso uses the photos you choose to show a dog.',
  },
  fil: {
    NSLocationWhenInUseUsageDescription:
      'Isang beses lang kukunin ng Kapitaso ang lokasyon mo para mailagay ang pin o maigitna ang mapa. Ang pin na kinumpirma mo lang ang ibabahagi.',
    NSCameraUsageDescription:
      'Ginagamit ng Kapitaso ang camera para makunan ng litrato ang aspin o ang alaga mo.',
    NSPhotoLibraryUsageDescription:
      'Ginagamit ng Kapitaso ang mga litratong pipiliin mo para maipakita ang aso.',
  },
};

const config: ExpoConfig = {
  name: 'Kapitaso',
  slug: 'kapitaso',
  description: 'Every dog has a neighbour.',
  version: '1.0.0',
  scheme: 'kapitaso',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  locales: { en: { ios: REASONS.en }, fil: { ios: REASONS.fil } },
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...REASONS.en,
      LSApplicationQueriesSchemes: ['maps', 'comgooglemaps', 'waze'],
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: TEAL,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINKED_PATHS.map((path) => ({ scheme: 'https', host: linkHost, ...path })),
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/brand/favicon.png', themeColor: TEAL },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 180, backgroundColor: TEAL },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fil'] }],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-notifications',
      { icon: './assets/brand/notification-icon.png', color: TEAL, defaultChannel: 'alerts' },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_KEY }],
    './plugins/withoutAndroidBackup',
    './plugins/withPushTokenOnRequest',
    ['./plugins/withReleaseSettings', { apiUrl: API_URL, androidMapsKey: ANDROID_MAPS_KEY }],
    ...(reportsCrashes ? crashPlugins : []),
  ],
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  extra: { hasAndroidMapsKey: Boolean(ANDROID_MAPS_KEY), reportsCrashes },
};

export default config;

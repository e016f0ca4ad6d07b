import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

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

/** Given the Google file, Android would fetch a push token at launch, push server or not. */
const withPushTokenOnRequest: ConfigPlugin = (base) =>
  withAndroidManifest(base, (mod) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(mod.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return mod;
  });

const config: ExpoConfig = {
  name: 'Kapitaso',
  slug: 'kapitaso',
  description: 'Every dog has a neighbour.',
  version: '1.0.0',
  scheme: 'kapitaso',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: ['maps', 'comgooglemaps', 'waze'] },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // A backup would copy private pets off the device.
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
        locationWhenInUsePermission:
          'Kapitaso reads your location once to place a pin. Only the pin you confirm is shared.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Kapitaso uses the camera to photograph the dog you are tagging.',
        photosPermission: 'Kapitaso uses the photos you choose to show a dog.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/brand/notification-icon.png', color: TEAL, defaultChannel: 'alerts' },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_KEY }],
    ...(reportsCrashes ? crashPlugins : []),
  ],
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  extra: { hasAndroidMapsKey: Boolean(ANDROID_MAPS_KEY), reportsCrashes },
};

export default withPushTokenOnRequest(config);

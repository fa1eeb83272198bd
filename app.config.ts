import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withGradleProperties } from 'expo/config-plugins';

const APP_ID = 'app.doorbook.mobile';
const VIOLET = '#5f09fe';
const FACE_ID_TEXT = 'Doorbook uses Face ID to unlock your records, if you turn on its lock.';
/** Android's AsyncStorage stops at 6 MB unless told otherwise. An import briefly needs room for two copies. */
const STORE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' } as const;

/** The files that other apps offer to open here: Doorbook's own, and address lists. */
const OPENS_ON_IOS = [
  'public.json',
  'public.comma-separated-values-text',
  'public.tab-separated-values-text',
  'org.openxmlformats.spreadsheetml.sheet',
];
/** Chat apps often give JSON no type of its own, and mail from Windows calls CSV an Excel file. */
const OPENS_ON_ANDROID = [
  'application/json',
  'application/octet-stream',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

const config: ExpoConfig = {
  name: 'Doorbook',
  slug: 'doorbook',
  scheme: 'doorbook',
  version: '1.1.0',
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: VIOLET,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '2',
    supportsTablet: true,
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Records and address lists',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: OPENS_ON_IOS,
        },
      ],
      // The app is then given a copy, which it can delete, and never the user's own file.
      LSSupportsOpeningDocumentsInPlace: false,
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: 2,
    // Otherwise Android uploads the records to Google Drive.
    allowBackup: false,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: OPENS_ON_ANDROID.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: VIOLET,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
    ],
  },
  plugins: [
    'expo-router',
    '@react-native-community/datetimepicker',
    // Built for iOS 27, an app without scenes is stopped at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_TEXT }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_TEXT }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 140,
        backgroundColor: VIOLET,
        dark: { backgroundColor: '#0f1115' },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: VIOLET }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Doorbook uses your location only when you ask: to pin a door, to show you on the map or to start a plan from where you are.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_MAPS_KEY_ANDROID,
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_MAPS_KEY_IOS,
      },
    ],
  ],
};

// Reminders are local, so the push entitlement that expo-notifications adds would only get in the way of signing.
const withoutPush = withEntitlementsPlist(config, (plist) => {
  delete plist.modResults['aps-environment'];
  return plist;
});

export default withGradleProperties(withoutPush, (gradle) => {
  gradle.modResults = [
    ...gradle.modResults.filter((line) => !('key' in line) || line.key !== STORE_SIZE.key),
    STORE_SIZE,
  ];
  return gradle;
});

import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

/** Everything that the app may ask of a phone, and why. */
const ANDROID_REASONS = {
  ACCESS_COARSE_LOCATION: 'Pins a return visit where the user stands, and lets the geocoder run',
  ACCESS_FINE_LOCATION: 'Tells one house from the next',
  ACCESS_NETWORK_STATE: 'Shows "Map unavailable offline"',
  ACCESS_WIFI_STATE: 'Declared by expo-network for the same check',
  DETECT_SCREEN_CAPTURE:
    'Never used. expo-screen-capture registers for it as it loads, which Android 14 refuses without it',
  INTERNET: 'Map tiles',
  POST_NOTIFICATIONS: 'Reminders',
  RECEIVE_BOOT_COMPLETED: 'Sets reminders again after a restart',
  SCHEDULE_EXACT_ALARM: 'Reminders that come on time',
  USE_BIOMETRIC: 'The app lock',
  USE_FINGERPRINT: 'The app lock, before Android 9',
  VIBRATE: 'The tick when a visit is logged',
};
const IOS_REASONS = {
  NSFaceIDUsageDescription: 'The app lock',
  NSLocationWhenInUseUsageDescription: 'Pins a return visit where the user stands',
  NSMotionUsageDescription: 'Never asked for. expo-location links the motion API, so the text must be there',
};

const config = JSON.parse(
  execSync('npm run --silent expo:offline -- config --type introspect --json', {
    encoding: 'utf8',
    env: { ...process.env, EXPO_PUBLIC_MAPS_KEY_ANDROID: 'android-key', EXPO_PUBLIC_MAPS_KEY_IOS: 'ios-key' },
  }),
);
const { android, ios } = config._internal.modResults;
const { application, 'uses-permission': declared } = android.manifest.manifest;

function libraryPermissions() {
  return Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)
    .map((folder) => `${folder || '.'}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((manifest) => [
      ...readFileSync(manifest, 'utf8').matchAll(/<uses-permission[^>]*?name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

test('cloud backup is off, and Android’s store is not capped at 6 MB', () => {
  expect(application[0].$['android:allowBackup']).toBe('false');
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});

test('every Android permission, the libraries’ included, has a reason', () => {
  const asked = new Set(libraryPermissions());
  expect(asked.size).toBeGreaterThan(0);
  for (const { $ } of declared) asked[$['tools:node'] === 'remove' ? 'delete' : 'add']($['android:name']);
  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual(
    Object.keys(ANDROID_REASONS),
  );
});

test('every iOS permission text has a reason, and nothing runs in the background', () => {
  expect(ios.entitlements).toEqual({});
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => /UsageDescription|BackgroundModes/.test(key))
      .sort(),
  ).toEqual(Object.keys(IOS_REASONS));
});

test('iOS gets our own words for Face ID', () => {
  expect(ios.infoPlist.NSFaceIDUsageDescription).toMatch(/^Doorbook uses Face ID/);
});

test('the app uses scenes, without which iOS 27 stops it at launch', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest).toMatchObject({
    // A second window would be a second writer to the store.
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    },
  });
});

test('other apps can open a file in Doorbook, and iOS hands over a copy, which the app may delete', () => {
  expect(ios.infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  expect(JSON.stringify(ios.infoPlist.CFBundleDocumentTypes)).toContain('public.json');
  expect(application[0].activity[0]['intent-filter']).toContainEqual(
    expect.objectContaining({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: expect.arrayContaining([
        { $: expect.objectContaining({ 'android:mimeType': 'application/json' }) },
      ]),
    }),
  );
});

test('the map keys come from the environment', () => {
  expect(JSON.stringify(application[0]['meta-data'])).toContain('android-key');
  expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
});

// Native modules only. None of the app's own code is replaced.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-file-system', () => jest.requireActual('./fileSystem'));
jest.mock('expo-notifications', () => jest.requireActual('./notifications'));
jest.mock('expo-crypto', () => jest.requireActual('./crypto'));
jest.mock('expo-secure-store', () => jest.requireActual('./locks').secureStore);
jest.mock('expo-local-authentication', () => jest.requireActual('./locks').localAuthentication);
jest.mock('expo-screen-capture', () => jest.requireActual('./locks').screenCapture);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { linkingUri: 'doorbook://', expoConfig: { scheme: 'doorbook' } },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-network', () => ({ useNetworkState: jest.fn(() => ({ isConnected: true })) }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  geocodeAsync: jest.fn(),
}));
jest.mock('react-native-maps', () => jest.requireActual('./maps'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Metro takes this library from its source. Its prebuilt worklets do not run under Jest.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

// Metro gathers the route files for a build. Here the router's own helper reads the same folder.
jest.mock('@/routes', () => ({
  routes: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));

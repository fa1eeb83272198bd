// Native modules only. None of the app's own code is replaced.

const mockSystem = () => jest.requireActual<typeof import('./system')>('./system');
const mockDefault = (value: object) => ({ __esModule: true, default: value });

jest.mock('@react-native-async-storage/async-storage', () => mockSystem().asyncStorage);
jest.mock('react-native/Libraries/AppState/AppState', () => mockDefault(mockSystem().appState));
jest.mock('react-native/Libraries/Linking/Linking', () => mockDefault(mockSystem().linking));
jest.mock('react-native/Libraries/Utilities/Appearance', () => mockSystem().appearance);
// Sheets and gestures look for the native view behind a component.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: () => 1,
}));
jest.unmock('react-native/Libraries/Utilities/useColorScheme');
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), ...mockSystem().linking }));
jest.mock('expo-localization', () => mockSystem().localization);
jest.mock('@/node_modules/expo-navigation-bar/src/ExpoNavigationBar', () =>
  mockDefault(mockSystem().navigationBar),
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

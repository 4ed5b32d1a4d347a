import { Directory, File, Paths } from './fake-file-system';
import { ImageManipulator, SaveFormat } from './fake-image-manipulator';
import { maps } from './fake-maps';
import { networking } from './fake-networking';
import { camera, location } from './fake-sensors';
import { asyncStorage, secureStore } from './fake-storage';

// Only native modules are replaced: every test runs the app's own adapters on top of them.

jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);
jest.doMock('expo-secure-store', () => secureStore);
jest.doMock('expo-file-system', () => ({ Directory, File, Paths }));
jest.doMock('expo-image-manipulator', () => ({ ImageManipulator, SaveFormat }));
jest.doMock('expo-camera', () => camera);
jest.doMock('expo-location', () => location);
jest.doMock('react-native-maps', () => maps);
jest.doMock('react-native/Libraries/Network/RCTNetworking', () => ({ default: networking }));

jest.doMock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({ isCrashlyticsCollectionEnabled: false })),
  recordError: jest.fn(),
}));
jest.doMock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: 'https://api.example.org' } },
}));
jest.doMock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.doMock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.doMock('expo-image', () => ({
  Image: Object.assign(() => null, {
    clearMemoryCache: jest.fn(async () => true),
    clearDiskCache: jest.fn(async () => true),
  }),
}));
jest.doMock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.doMock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));
jest.doMock('expo-linking', () => ({
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));
jest.doMock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

jest.doMock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.doMock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.doMock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.doMock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 400 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 400 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 200 }),
}));

// axios and exifr inspect these globals when they load.
jest.requireActual('react-native/Libraries/Core/setUpNavigator');
for (const name of ['XMLHttpRequest', 'FormData']) {
  globalThis[name] = jest.requireActual(`react-native/Libraries/Network/${name}`).default;
}

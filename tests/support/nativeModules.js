// The native modules that have no fake of their own.
jest.mock('react-native/Libraries/PermissionsAndroid/PermissionsAndroid', () => ({
  default: require('../fakes/blePlx').PermissionsAndroid,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-share', () => ({ open: jest.fn(require('../fakes/share').default.open) }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn(async () => {}) } }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(() => [{ uses24hourClock: false }]) }));
jest.mock('expo-crypto', () => require('../fakes/crypto'));
jest.mock('expo-file-system/legacy', () => require('../fakes/fileSystemLegacy'));

// There is no layout pass here, so the list is told its size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(140),
  };
});

afterAll(() => require('../fakes/disk').disk.remove());

afterEach(() => require('../fakes/fileSystem').fileSystem.reset());

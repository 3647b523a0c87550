// The native modules that have no fake of their own.
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn(async () => {}) } }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ uses24hourClock: false }]),
  useLocales: jest.fn(() => [{ regionCode: 'US', decimalSeparator: '.' }]),
}));

const share = require('../fakes/share').default;

share.open = jest.fn(share.open);

afterAll(() => require('../fakes/disk').disk.remove());

afterEach(() => require('../fakes/fileSystem').fileSystem.reset());

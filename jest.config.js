const fake = (name) => `<rootDir>/tests/fakes/${name}.js`;

/** Everything that touches a native library runs once as iOS and once as Android. */
const onPhone = (os) => ({
  displayName: os,
  preset: `jest-expo/${os}`,
  testMatch: ['<rootDir>/tests/{services,acceptance}/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/nativeModules.js'],
  moduleNameMapper: {
    '^\\./ExpoSQLite$': fake('sqliteNative'),
    '^react-native-ble-plx$': fake('blePlx'),
    '^react-native-health-connect$': fake('healthConnect'),
    '^@kingstinct/react-native-healthkit$': fake('healthKit'),
    '^react-native-notify-kit$': fake('notifyKit'),
    '^react-native-(reanimated|worklets)$': fake('reanimated'),
    '^expo-keep-awake$': fake('keepAwake'),
    '^expo-file-system$': fake('fileSystem'),
    '^expo-document-picker$': fake('documentPicker'),
  },
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    { displayName: 'node', testMatch: ['<rootDir>/tests/{unit,tools}/**/*.test.js'] },
    onPhone('ios'),
    onPhone('android'),
  ],
};

const path = require('node:path');

const fake = (name) => path.join(__dirname, `${name}.js`);

/** Each native library, and the fake that takes its place in Jest and in the tools. */
const FAKES = {
  './ExpoSQLite': fake('sqliteNative'),
  '@kingstinct/react-native-healthkit': fake('healthKit'),
  'expo-crypto': fake('crypto'),
  'expo-document-picker': fake('documentPicker'),
  'expo-file-system': fake('fileSystem'),
  'expo-file-system/legacy': fake('fileSystemLegacy'),
  'expo-keep-awake': fake('keepAwake'),
  'expo-print': fake('print'),
  'react-native-ble-plx': fake('blePlx'),
  'react-native-health-connect': fake('healthConnect'),
  'react-native-notify-kit': fake('notifyKit'),
  'react-native-reanimated': fake('reanimated'),
  'react-native-share': fake('share'),
  'react-native-webview': fake('webView'),
  'react-native-worklets': fake('reanimated'),
};

/** Where no screen is drawn, React Native itself is left out too, which is most of the time to start. */
const FAKES_WITHOUT_SCREENS = {
  ...FAKES,
  './SQLiteDevToolsClient': fake('noDevTools'),
  'expo-sqlite': path.join(__dirname, '../../node_modules/expo-sqlite/build/SQLiteDatabase.js'),
  'react-native': fake('reactNative'),
};

module.exports = { FAKES, FAKES_WITHOUT_SCREENS };

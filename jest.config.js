const fs = require('node:fs');
const path = require('node:path');
const { FAKES, FAKES_WITHOUT_SCREENS } = require('./tests/fakes/replacements');

const mapped = (fakes) => Object.fromEntries(Object.entries(fakes).map(([name, file]) => [`^${name}$`, file]));

/** A file runs as the folder's usual platform. It runs as the other too if it asks which it is on, or says so. */
function filesFor(os, folder, usual) {
  const files = fs.readdirSync(path.join(__dirname, folder)).filter((name) => name.endsWith('.test.js'));
  const differs = (name) => /\bPlatform\b|On both platforms/.test(fs.readFileSync(path.join(__dirname, folder, name)));
  return files.filter((name) => os === usual || differs(name)).map((name) => `<rootDir>/${folder}/${name}`);
}

const services = (os) => ({
  displayName: os,
  testMatch: filesFor(os, 'tests/services', 'android'),
  globals: { PHONE_OS: os },
  haste: { defaultPlatform: os, platforms: [os, 'native'] },
  transformIgnorePatterns: ['node_modules/(?!expo-sqlite)'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/nativeModules.js'],
  moduleNameMapper: mapped(FAKES_WITHOUT_SCREENS),
});

const screens = (os) => ({
  displayName: os,
  preset: `jest-expo/${os}`,
  testMatch: filesFor(os, 'tests/acceptance', 'ios'),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/nativeModules.js', '<rootDir>/tests/support/screenModules.js'],
  moduleNameMapper: {
    ...mapped(FAKES),
    // Its source, which Metro takes. In the compiled files Babel does not find the worklets.
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
    '^react-native-gesture-handler/(ReanimatedSwipeable)$': 'react-native-gesture-handler/src/components/$1',
    '/specs/NativeModule\\w+Picker$': '<rootDir>/tests/fakes/datePicker.js',
  },
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  testSequencer: '<rootDir>/tests/support/sequencer.js',
  projects: [
    { displayName: 'node', testMatch: ['<rootDir>/tests/{unit,tools}/**/*.test.js'] },
    ...['ios', 'android'].flatMap((os) => [services(os), screens(os)]),
  ],
};

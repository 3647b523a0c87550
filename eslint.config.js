const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const hermes = require('./tools/notInHermes');

const LAYERS = ['navigation', 'screens', 'components', 'theme', 'state', 'services', 'rules', 'tests', 'tools'];

/** Each layer, and the layers that it may import. Of the app's files, only bootstrap.js imports services. */
const MAY_IMPORT = {
  navigation: ['screens', 'components', 'theme', 'state', 'rules'],
  screens: ['components', 'theme', 'state', 'rules'],
  components: ['theme', 'rules'],
  theme: [],
  state: ['rules'],
  services: ['rules'],
  rules: [],
};

const zones = [
  ...Object.entries(MAY_IMPORT).map(([layer, allowed]) => ({
    target: layer,
    from: LAYERS.filter((other) => other !== layer && !allowed.includes(other)),
  })),
  { target: ['App.js', 'index.js', 'appConfig.js'], from: ['services', 'tests', 'tools'] },
];

const IMPORT_ORDER = { alphabetize: { order: 'asc', caseInsensitive: true } };

const PHONE_ONLY = [
  'react-native-ble-plx',
  'react-native-blob-util',
  'react-native-health-connect',
  'react-native-notify-kit',
  'react-native-share',
  '@kingstinct/react-native-healthkit',
  'expo-document-picker',
  'expo-file-system',
  'expo-file-system/legacy',
];
const APP_FILES = [
  'App.js',
  'appConfig.js',
  'bootstrap.js',
  'index.js',
  ...Object.keys(MAY_IMPORT).map((layer) => `${layer}/**`),
];
// The app makes no network call.
const NOT_IN_THE_APP = [...hermes.globals, 'fetch', 'XMLHttpRequest', 'WebSocket'];
const BARE_TEXT = {
  selector:
    'JSXElement[openingElement.name.name!=/Text$|^(Hint|Caption)$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
  message: 'A phone shows text only inside <Text>.',
};
const COLOUR = { selector: 'Literal[value=/^#[0-9a-f]{3,8}$/i]', message: 'Colours live in theme/.' };

module.exports = defineConfig([
  { ignores: ['dist/', '.build/', '.expo/', 'ios/', 'android/', 'test-results/'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': ['error', IMPORT_ORDER],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: APP_FILES,
    // So that new syntax is refused with its reason, and not as a parsing error.
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    // No reading or name may go into a log.
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...NOT_IN_THE_APP],
      'no-restricted-properties': ['error', ...hermes.properties],
      'no-restricted-syntax': ['error', ...hermes.syntax],
    },
  },
  {
    files: APP_FILES,
    ignores: ['**/*.{native,ios,android}.js'],
    rules: { 'no-restricted-imports': ['error', ...PHONE_ONLY] },
  },
  {
    files: APP_FILES,
    ignores: ['theme/**'],
    rules: {
      'no-restricted-syntax': ['error', ...hermes.syntax, COLOUR, BARE_TEXT],
    },
  },
  {
    files: ['rules/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', '@*', 'zustand'] }],
      'no-restricted-globals': ['error', ...NOT_IN_THE_APP, 'setTimeout', 'setInterval', 'performance'],
      'no-restricted-properties': ['error', ...hermes.properties, { object: 'Date', property: 'now' }],
    },
  },
  {
    files: ['tests/**', 'tools/**', '*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);

// Checks the Info.plist, entitlements, Android manifest and native links that a phone build would get.
const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');

const ask = (command) => JSON.parse(execSync(`npx ${command} --json`, { encoding: 'utf8', maxBuffer: 2 ** 26 }));
const linkedOn = (platform) =>
  Object.entries(ask(`expo-modules-autolinking react-native-config --platform ${platform}`).dependencies)
    .filter(([, { platforms }]) => platforms[platform])
    .map(([name]) => name);

const { ios, android } = ask('expo config --type introspect')._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application[0];
const permissions = new Map(
  [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => [$['android:name'].replace('android.permission.', ''), $]),
);
const IOS_ONLY = ['@kingstinct/react-native-healthkit', 'react-native-nitro-modules', 'react-native-blob-util'];

const CHECKS = {
  'iOS records in the background, and has no other background mode': () =>
    assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['bluetooth-central']),

  'iOS has our own usage texts'() {
    assert.match(ios.infoPlist.NSBluetoothAlwaysUsageDescription, /oximeter/);
    assert.match(ios.infoPlist.NSHealthUpdateUsageDescription, /each saved session/);
    assert.match(ios.infoPlist.NSHealthShareUsageDescription, /reads nothing/);
  },

  'iOS is entitled to HealthKit alone': () =>
    assert.deepEqual(ios.entitlements, { 'com.apple.developer.healthkit': true }),

  'Android asks for Bluetooth and three health writes, and for no read': () =>
    assert.deepEqual([...permissions.keys()].sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      // A development build loads its JavaScript over the network.
      'INTERNET',
      'health.WRITE_HEART_RATE',
      'health.WRITE_OXYGEN_SATURATION',
      'health.WRITE_RESPIRATORY_RATE',
    ]),

  'Android needs location only up to API 30'() {
    assert.equal(permissions.get('BLUETOOTH_SCAN')['android:usesPermissionFlags'], 'neverForLocation');
    assert.equal(permissions.get('ACCESS_FINE_LOCATION')['android:maxSdkVersion'], '30');
  },

  'Android backup is off': () => assert.equal(application.$['android:allowBackup'], 'false'),

  'Health Connect has its minimum API level and its rationale entry'() {
    assert.equal(android.gradleProperties.find(({ key }) => key === 'android.minSdkVersion').value, '26');
    assert.match(JSON.stringify(application), /ACTION_SHOW_PERMISSIONS_RATIONALE.*VIEW_PERMISSION_USAGE/);
  },

  'the iOS libraries are linked on iOS alone'() {
    const [onIos, onAndroid] = ['ios', 'android'].map(linkedOn);
    assert.deepEqual(
      IOS_ONLY.filter((name) => !onIos.includes(name) || onAndroid.includes(name)),
      [],
    );
    assert.ok(onIos.includes('@react-native-healthkit/core') && onAndroid.includes('react-native-health-connect'));
  },
};

for (const [name, check] of Object.entries(CHECKS)) {
  check();
  console.log(`ok  ${name}`);
}

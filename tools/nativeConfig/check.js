// Checks the Info.plist, entitlements, Android manifest and native links that a phone build would get.
const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');
const POLICY = require('../../screens/info/privacyPolicy.json');
const { mergedPermissions } = require('./androidPermissions');

const ask = (command) => JSON.parse(execSync(`npx ${command} --json`, { encoding: 'utf8', maxBuffer: 2 ** 26 }));
/** `[name, settings]` of each React Native library that is linked on a platform. */
const linkedOn = (platform) =>
  Object.entries(ask(`expo-modules-autolinking react-native-config --platform ${platform}`).dependencies)
    .map(([name, { platforms }]) => [name, platforms[platform]])
    .filter(([, settings]) => settings);

const [onIos, onAndroid] = ['ios', 'android'].map((platform) => new Map(linkedOn(platform)));
const expoProjects = ask('expo-modules-autolinking resolve --platform android').modules.flatMap(
  ({ projects }) => projects,
);
const { ios, android } = ask('expo config --type introspect')._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application[0];
const permissions = mergedPermissions(
  manifest,
  [...onAndroid.values(), ...expoProjects].map(({ sourceDir }) => sourceDir),
);
const IOS_ONLY = ['@kingstinct/react-native-healthkit', 'react-native-nitro-modules', 'react-native-blob-util'];
const ANDROID_ONLY = ['react-native-notify-kit', 'react-native-health-connect'];

const CHECKS = {
  'iOS records in the background, and has no other background mode': () =>
    assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['bluetooth-central']),

  'iOS has our own usage texts'() {
    assert.match(ios.infoPlist.NSBluetoothAlwaysUsageDescription, /oximeter/);
    assert.match(ios.infoPlist.NSHealthUpdateUsageDescription, /each saved session/);
    assert.match(ios.infoPlist.NSHealthShareUsageDescription, /reads nothing/);
    assert.match(ios.infoPlist.NSPhotoLibraryAddUsageDescription, /Save Image/);
    assert.match(ios.infoPlist.NSPhotoLibraryUsageDescription, /reads none/);
  },

  'iOS has the scene manifest that Xcode 27 needs': () =>
    assert.match(JSON.stringify(ios.infoPlist.UIApplicationSceneManifest), /EXExpoAppSceneDelegate/),

  'iOS is entitled to HealthKit alone': () =>
    assert.deepEqual(ios.entitlements, { 'com.apple.developer.healthkit': true }),

  'Android, with its libraries, asks for Bluetooth, the foreground service, vibration and three health writes': () =>
    assert.deepEqual([...permissions.keys()].sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      // A development build loads its JavaScript over the network.
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'health.WRITE_HEART_RATE',
      'health.WRITE_OXYGEN_SATURATION',
      'health.WRITE_RESPIRATORY_RATE',
    ]),

  'Android needs location only up to API 30'() {
    assert.equal(permissions.get('BLUETOOTH_SCAN')['android:usesPermissionFlags'], 'neverForLocation');
    assert.equal(permissions.get('ACCESS_FINE_LOCATION')['android:maxSdkVersion'], '30');
  },

  'Android backup is off': () => assert.equal(application.$['android:allowBackup'], 'false'),

  'Health Connect has its minimum API level': () =>
    assert.equal(android.gradleProperties.find(({ key }) => key === 'android.minSdkVersion').value, '26'),

  'Health Connect’s link leads to the privacy policy, before Android 14 and since'() {
    const takersOf = (action) =>
      [...application.activity, ...application['activity-alias']]
        .filter((entry) => JSON.stringify(entry['intent-filter'] ?? []).match(action))
        .map(({ $ }) => [
          $['android:targetActivity'] ?? $['android:name'],
          $['android:exported'],
          $['android:permission'],
        ]);
    assert.deepEqual(takersOf(/ACTION_SHOW_PERMISSIONS_RATIONALE/), [['.PrivacyPolicyActivity', 'true', undefined]]);
    assert.deepEqual(takersOf(/action\.VIEW_PERMISSION_USAGE.*category\.HEALTH_PERMISSIONS/), [
      ['.PrivacyPolicyActivity', 'true', 'android.permission.START_VIEW_PERMISSION_USAGE'],
    ]);
    const page = android.strings.resources.string.find(({ $ }) => $.name === 'privacy_policy')._;
    assert.deepEqual(page.split(/<.*?>/).filter(Boolean), POLICY.flatMap(Object.values));
  },

  'Android has a foreground service for a connected device'() {
    const service = application.service.find(({ $ }) => $['android:name'] === 'app.notifee.core.ForegroundService');
    assert.equal(service.$['android:foregroundServiceType'], 'connectedDevice');
  },

  'each platform’s libraries are linked there alone'() {
    assert.deepEqual(
      IOS_ONLY.filter((name) => !onIos.has(name) || onAndroid.has(name)),
      [],
    );
    assert.deepEqual(
      ANDROID_ONLY.filter((name) => !onAndroid.has(name) || onIos.has(name)),
      [],
    );
    assert.ok(onIos.has('@react-native-healthkit/core'));
  },
};

for (const [name, check] of Object.entries(CHECKS)) {
  check();
  console.log(`ok  ${name}`);
}

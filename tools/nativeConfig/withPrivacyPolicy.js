// A config plugin that gives Health Connect's privacy-policy link a native page, with the text of the app's own screen.
//
// It takes the place of react-native-health-connect's plugin, which only points the same two intents at the main
// activity. JavaScript would never hear of them there: Linking passes on a VIEW intent with a URL, and these have
// neither. The main activity is also `singleTask`, so starting it would close the permission prompt that has the link.
const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, withStringsXml } = require('expo/config-plugins');
const POLICY = require('../../screens/info/privacyPolicy.json');

const ACTIVITY = 'PrivacyPolicyActivity';

const named = (name) => [{ $: { 'android:name': name } }];
const escapeHtml = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

const withText = (config) =>
  withStringsXml(config, (mod) => {
    const value = POLICY.map(({ title, text }) => `<h4>${escapeHtml(title)}</h4><p>${escapeHtml(text)}</p>`).join('');
    const item = AndroidConfig.Resources.buildResourceItem({ name: 'privacy_policy', value });
    mod.modResults = AndroidConfig.Strings.setStringItem([item], mod.modResults);
    return mod;
  });

// Up to Android 13.
const RATIONALE = {
  $: {
    'android:name': `.${ACTIVITY}`,
    'android:exported': 'true',
    'android:label': 'Privacy Policy',
    'android:theme': '@android:style/Theme.DeviceDefault.Settings',
  },
  'intent-filter': [{ action: named('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE') }],
};

// From Android 14.
const PERMISSION_USAGE = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': `.${ACTIVITY}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: named('android.intent.action.VIEW_PERMISSION_USAGE'),
      category: named('android.intent.category.HEALTH_PERMISSIONS'),
    },
  ],
};

const withEntries = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [tag, entry] of Object.entries({ activity: RATIONALE, 'activity-alias': PERMISSION_USAGE })) {
      // A second prebuild finds the entries of the first.
      const others = (application[tag] ?? []).filter(({ $ }) => $['android:name'] !== entry.$['android:name']);
      application[tag] = [...others, entry];
    }
    return mod;
  });

const withSource = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const appPackage = mod.android.package;
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/java', ...appPackage.split('.'));
      const source = fs.readFileSync(path.join(__dirname, `${ACTIVITY}.kt`), 'utf8');
      fs.mkdirSync(folder, { recursive: true });
      fs.writeFileSync(
        path.join(folder, `${ACTIVITY}.kt`),
        `package ${AndroidConfig.Package.kotlinSanitized(appPackage)}\n\n${source}`,
      );
      return mod;
    },
  ]);

module.exports = (config) => withSource(withEntries(withText(config)));

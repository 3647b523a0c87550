const fs = require('node:fs');
const path = require('node:path');

const TAGS = ['uses-permission', 'uses-permission-sdk-23'];
const shortName = (name) => name.replace('android.permission.', '');

/** A library may point Gradle at another manifest than the usual one. */
function manifestOf(folder) {
  const script = ['build.gradle', 'build.gradle.kts'].map((name) => path.join(folder, name)).find(fs.existsSync);
  const named = fs.readFileSync(script, 'utf8').match(/manifest\.srcFile\W+([\w/.]+\.xml)/)?.[1];
  const file = path.join(folder, named ?? 'src/main/AndroidManifest.xml');
  return fs.existsSync(file) ? fs.readFileSync(file, 'utf8') : '';
}

/**
 * The permissions of a release build, each with its attributes in the app's `manifest`. Gradle merges in those of
 * the linked libraries' own manifests, which Expo's introspection does not show, unless the app removes them.
 */
function mergedPermissions(manifest, libraryFolders) {
  const permissions = new Map();
  for (const folder of libraryFolders) {
    for (const [, name] of manifestOf(folder).matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)) {
      permissions.set(shortName(name), {});
    }
  }
  for (const { $ } of TAGS.flatMap((tag) => manifest[tag] ?? [])) {
    if ($['tools:node'] === 'remove') permissions.delete(shortName($['android:name']));
    else permissions.set(shortName($['android:name']), $);
  }
  return permissions;
}

module.exports = { mergedPermissions };

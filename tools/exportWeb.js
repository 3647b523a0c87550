// Exports the web build to dist/web, and the same with the region flag to dist/web-region.
// Usage: node tools/exportWeb.js [web | web-region]
const { execSync } = require('node:child_process');

for (const [folder, flag] of [
  ['web', '0'],
  ['web-region', '1'],
]) {
  if ((process.argv[2] ?? folder) !== folder) continue;
  execSync(`npx expo export --platform web --output-dir dist/${folder}`, {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_REGION_FEATURES_DISABLED: flag },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

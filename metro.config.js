const { getDefaultConfig } = require('expo/metro-config');
const { expo } = require('./app.json');

const config = getDefaultConfig(__dirname);

// The web build's SQLite is a WebAssembly file.
config.resolver.assetExts.push('wasm');

// The version and the build flags are inlined into the bundle, so a module that was cached with others must not be reused.
config.cacheVersion = [
  expo.version,
  process.env.EXPO_PUBLIC_REGION_FEATURES_DISABLED,
  process.env.EXPO_PUBLIC_DEMO,
].join('/');

module.exports = config;

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build's SQLite is a WebAssembly file.
config.resolver.assetExts.push('wasm');

// The build flags are inlined into the bundle, so a cached module from another market must not be reused.
config.cacheVersion = [process.env.EXPO_PUBLIC_REGION_FEATURES_DISABLED, process.env.EXPO_PUBLIC_DEMO].join('/');

module.exports = config;

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's barcode reader is served with the app, so that it scans offline.
config.resolver.assetExts.push('wasm');

module.exports = config;

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's barcode reader is served with the app, so that it scans offline.
config.resolver.assetExts.push('wasm');

// In a browser a module runs when first used, so a start does not pay for screens that stay closed.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = config;

const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web scanner's decoder is served with the app.
config.resolver.assetExts.push('wasm');

module.exports = config;

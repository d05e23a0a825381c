const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// On the web, expo-sqlite is SQLite compiled to WebAssembly, and the fonts are WOFF2.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;

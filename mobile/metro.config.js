const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// The web build of expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');
// The default cache is shared by every checkout on the machine.
config.cacheStores = ({ FileStore }) => [new FileStore({ root: path.join(__dirname, '.cache/metro') })];
config.watchFolders.push(path.join(__dirname, '../theme'));

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });

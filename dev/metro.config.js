const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const rootDirectory = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [rootDirectory];
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

// Start Metro in this directory. NativeWind adds its styles to the iOS and Android bundles only
// when the working directory is the project root.
module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, 'global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});

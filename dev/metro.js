const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { NON_APP_DIRECTORIES } = require('../metro.ignore');

/** Lets `projectRoot`, a directory of dev/, see the app's source and packages. Swaps no module. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.resolver.assetExts.push('wasm');
  config.resolver.blockList = [config.resolver.blockList, NON_APP_DIRECTORIES].flat();
  return config;
}

module.exports = { createMetroConfig };

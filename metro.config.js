const { getDefaultConfig } = require('expo/metro-config');

const { NON_APP_DIRECTORIES } = require('./metro.ignore');

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [config.resolver.blockList, NON_APP_DIRECTORIES].flat();

module.exports = config;

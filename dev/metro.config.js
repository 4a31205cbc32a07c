const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// Without this, each screenshot that a test writes would trigger a refresh.
config.resolver.blockList.push(/[\\/]build[\\/](screenshots|playwright)[\\/]/);
config.resolver.assetExts.push('wasm');

module.exports = config;

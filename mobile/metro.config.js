const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// rules/ and the hoisted node_modules are beside this folder.
module.exports = mergeConfig(getDefaultConfig(__dirname), { watchFolders: [path.resolve(__dirname, '..')] });

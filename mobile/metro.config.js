const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// rules/ and the hoisted node_modules are beside this folder.
const root = path.resolve(__dirname, '..');
const pushGateway = process.env.STAKEBOAT_PUSH_GATEWAY;

const resolveRequest = (context, name, platform) =>
    pushGateway && name === './pushGateway'
        ? { type: 'sourceFile', filePath: path.resolve(root, pushGateway) }
        : context.resolveRequest(context, name, platform);

module.exports = mergeConfig(getDefaultConfig(__dirname), { watchFolders: [root], resolver: { resolveRequest } });

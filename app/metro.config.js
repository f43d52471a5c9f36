const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const workspace = (name) => path.resolve(__dirname, '..', name);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [workspace('node_modules'), workspace('domain')],
});

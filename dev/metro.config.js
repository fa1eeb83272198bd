const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source lies above this project root, where Metro would not see edits.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;

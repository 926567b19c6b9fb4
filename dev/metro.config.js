const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { applySharedMetroConfig } = require('../metro.shared');

const config = applySharedMetroConfig(getDefaultConfig(__dirname));
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;

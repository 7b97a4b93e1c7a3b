const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// This directory is a second Expo project root that uses the app's sources and packages.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;

const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// This directory is a second Expo project whose sources are in the parent directory.
const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('pmtiles', 'pbf');

module.exports = config;

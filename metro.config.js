const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The base map's tile archive and glyphs ship as assets.
config.resolver.assetExts.push('pmtiles', 'pbf');

module.exports = config;

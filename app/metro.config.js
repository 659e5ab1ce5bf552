const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {readBuildSettings} = require('./buildSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the settings into the code, so a change must miss the cache.
  cacheVersion: JSON.stringify(readBuildSettings()),
  watchFolders: ['../domain', '../node_modules'].map(folder =>
    path.resolve(__dirname, folder),
  ),

  resolver: {
    // Lets files in domain/ find Babel's helpers.
    nodeModulesPaths: [path.resolve(__dirname, 'node_modules')],
  },
});

const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {readBuildSettings} = require('./buildSettings');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // Babel writes the settings into the code, so a change must miss the cache.
  cacheVersion: JSON.stringify(readBuildSettings()),
  watchFolders: ['../domain', '../node_modules'].map(folder =>
    path.resolve(__dirname, folder),
  ),
  transformer: {
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    // Lets files in domain/ find Babel's helpers.
    nodeModulesPaths: [path.resolve(__dirname, 'node_modules')],
    assetExts: defaults.resolver.assetExts.filter(ext => ext !== 'svg'),
    sourceExts: [...defaults.resolver.sourceExts, 'svg'],
  },
});

const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);
const serverUrl = process.env.PELOTA_SERVER_URL ?? '';

module.exports = mergeConfig(defaults, {
  watchFolders: ['../node_modules', '../rules'].map(folder => path.resolve(__dirname, folder)),
  // Babel writes the address into the code, so code cached for another address must not be used.
  cacheVersion: serverUrl,
  transformer: {
    getTransformOptions(entries, options, ...rest) {
      if (!options.dev && !serverUrl.startsWith('https://')) {
        throw new Error('A release build needs PELOTA_SERVER_URL, starting with https://');
      }
      return defaults.transformer.getTransformOptions(entries, options, ...rest);
    },
  },
});

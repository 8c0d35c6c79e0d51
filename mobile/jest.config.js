const UNTRANSPILED = [
  '@react-native',
  'react-native',
  '@react-navigation',
  '@notifee',
  '@formatjs',
  'react-redux',
  '@reduxjs',
  'immer',
  'react-error-boundary',
  'standard-navigation',
];

process.env.TZ = 'Europe/Madrid';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './testing/fakeDevice.js'],
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
  // The Node build, which makes real requests to the stand-in.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  testTimeout: 60000,
};

const { transform } = require('@react-native/jest-preset');

/** Libraries that are published with syntax that Node cannot run. */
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
/** Their parts that it can. */
const COMPILED = ['/lib/commonjs/', '/Renderer/implementations/'];

/** Jest has no UI thread to make a library's worklets for, and making them is the slowest of the transforms. */
const FOR_LIBRARIES = {
  configFile: false,
  babelrc: false,
  presets: [['module:@react-native/babel-preset', { unstable_transformProfile: 'hermes-stable' }]],
};

process.env.TZ = 'Europe/Madrid';

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: './testing/environment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './testing/fakeDevice.js'],
  transform: { '/node_modules/.+\\.(js|ts|tsx)$': ['babel-jest', FOR_LIBRARIES], ...transform },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`, ...COMPILED],
  moduleNameMapper: {
    // The Node build, which makes real requests to the stand-in.
    '^axios$': require.resolve('axios'),
    // The source, as in Metro. Gesture Handler imports from it, and would load a second copy.
    '^react-native-reanimated$': 'react-native-reanimated/src',
  },
  testTimeout: 60000,
};

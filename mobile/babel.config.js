module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: ['PELOTA_SERVER_URL'] }],
    'react-native-worklets/plugin',
  ],
};

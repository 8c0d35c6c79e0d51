const LAYERS = require('./layers.cjs');

const forbid = (...groups) => ({ 'no-restricted-imports': ['error', { patterns: groups }] });

const parts = (...names) => ({
  group: names.flatMap(name => [`**/${name}/**`, `@pelota/${name}`]),
  message: 'The clients and the server share code only through rules/.',
});
const notOnHermes = { group: ['@date-fns/tz', 'node:*'], message: 'A phone does not have this.' };
const TESTS = ['**/*.test.js', '**/testing/**'];

const zones = LAYERS.flatMap(folders =>
  folders.slice(0, -1).map((target, index) => ({
    target,
    from: folders.slice(index + 1),
    message: 'A folder imports only from those before it in layers.cjs.',
  })),
);

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2024: true },
  ignorePatterns: ['dist', 'mobile/android', 'mobile/ios', '!.ci', '!.eslintrc.cjs'],
  parserOptions: {
    requireConfigFile: false,
    babelOptions: { configFile: false, parserOpts: { plugins: ['jsx'] } },
  },
  rules: {
    curly: 'off',
    'react/react-in-jsx-scope': 'off',
    'react-native/no-color-literals': 'error',
    'max-lines': ['error', 300],
  },
  overrides: [
    {
      files: ['*.cjs', '*.mjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest' },
      env: { node: true },
    },
    {
      files: ['server/**', 'e2e/**', 'bench/**', 'scripts/**', '.ci/**', 'mobile/*.js', ...TESTS],
      env: { node: true },
    },
    {
      files: ['office/**', 'mobile/web/**', '*.web.js', 'scripts/**', 'e2e/**', 'bench/**'],
      env: { browser: true },
    },
    {
      files: ['rules/**'],
      excludedFiles: TESTS,
      rules: forbid(parts('server', 'mobile', 'office'), notOnHermes),
    },
    {
      files: ['server/**', 'mobile/src/**'],
      excludedFiles: TESTS,
      rules: { 'import/no-restricted-paths': ['error', { zones, basePath: __dirname }] },
    },
    { files: ['mobile/testing/**'], env: { jest: true } },
    { files: ['server/**'], rules: forbid(parts('mobile', 'office')) },
    {
      files: ['mobile/src/**', 'mobile/App.js'],
      excludedFiles: TESTS,
      rules: forbid(parts('server', 'office'), notOnHermes),
    },
    { files: ['office/src/**'], rules: forbid(parts('server', 'mobile')) },
  ],
};

const LAYERS = require('./layers.cjs');

const forbid = (...groups) => ({ 'no-restricted-imports': ['error', { patterns: groups }] });

const parts = (...names) => ({
  group: names.flatMap(name => [`**/${name}/**`, `@pelota/${name}`]),
  message: 'The clients and the server share code only through rules/.',
});
const notOnHermes = { group: ['@date-fns/tz', 'node:*'], message: 'A phone does not have this.' };
/** What works in Node and Chromium, where the tests run, and fails on a phone. */
const PHONE_TRAPS = [
  {
    selector: 'MemberExpression[property.name="toSorted"]',
    message: 'Hermes has no toSorted. Sort a copy.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]',
    message: 'Hermes has only Collator, DateTimeFormat and NumberFormat.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(ScrollView|FlatList|SectionList)$/]:not(:has(JSXAttribute[name.name="keyboardShouldPersistTaps"]))',
    message:
      'Set keyboardShouldPersistTaps="handled", or the first tap only hides the keyboard, even in a sheet opened from here.',
  },
];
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
  ignorePatterns: [
    'dist',
    'mobile/build',
    'mobile/android',
    'mobile/ios',
    '!.ci',
    '!.eslintrc.cjs',
  ],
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
      files: [
        'server/**',
        'e2e/**',
        'bundles/**',
        'bench/**',
        'scripts/**',
        '.ci/**',
        'mobile/*.js',
        ...TESTS,
      ],
      env: { node: true },
    },
    {
      files: [
        'office/**',
        'mobile/web/**',
        '*.web.js',
        'rules/languages/browser.js',
        'scripts/**',
        'e2e/**',
        'bench/**',
      ],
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
    {
      files: ['rules/**', 'mobile/src/**', 'mobile/App.js', 'mobile/index.js'],
      excludedFiles: [...TESTS, '**/*.web.js'],
      rules: {
        'no-restricted-syntax': ['error', ...PHONE_TRAPS],
        'no-restricted-globals': ['error', 'document', 'Atomics', 'SharedArrayBuffer'],
      },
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

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Directories of `src/`, highest layer first. A module imports only from its layer or a lower one. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores', 'services'],
  ['scheduling'],
  ['utils', 'constants', 'i18n'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  message: 'A module must not import from a higher layer.',
}));

const productionZone = {
  target: ['./index.js', './App.js', './src'],
  from: ['./dev', './e2e'],
  message: 'Production code must not import development tooling.',
};

/** Node has these, so Jest would not notice that they throw on a phone. */
const APIS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
];

/** React Native for Web and Testing Library map these, so no test would notice. */
const PROPS_IGNORED_ON_PHONES = [
  {
    selector: "JSXAttribute[name.name='aria-live']",
    message: 'iOS ignores aria-live. Call useChangeAnnouncement.',
  },
  {
    selector: "JSXOpeningElement[name.name='Switch'] > JSXAttribute[name.name='aria-label']",
    message: 'Switch ignores aria-label on a phone. Pass accessibilityLabel.',
  },
];

module.exports = defineConfig([
  globalIgnores(['build', '**/dist', '**/.expo', 'server', 'playwright-report', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      'no-restricted-properties': [
        'error',
        ...APIS_MISSING_FROM_HERMES.map((api) => ({ ...api, message: 'Hermes lacks this API.' })),
      ],
      'no-restricted-syntax': ['error', ...PROPS_IGNORED_ON_PHONES],
      'no-restricted-imports': [
        'error',
        {
          name: '@expo/vector-icons',
          message: 'The package root bundles every icon font. Import one icon set by its path.',
        },
      ],
    },
  },
  {
    files: ['App.js', 'src/**/*.js'],
    ignores: ['**/*.test.js', 'src/utils/time/clock.js', 'src/services/device/**'],
    rules: {
      // These options replace the earlier ones, so they repeat them.
      'no-restricted-syntax': [
        'error',
        ...PROPS_IGNORED_ON_PHONES,
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "The device's clock can be wrong. Use getNow from utils/time/clock, or useNow.",
        },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'jest.setup.js', 'dev/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright's fixtures receive a callback named `use`, which is not the React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18nextPlugin = require('eslint-plugin-i18next');
const typescriptEslint = require('typescript-eslint');

/** Each layer may import only the layers after it. */
const LAYERS = [
  ['./dev'],
  ['./app'],
  ['./components'],
  ['./src/hooks'],
  ['./src/services'],
  ['./src/store', './src/db'],
  ['./src/platform', './src/i18n'],
  ['./src/core'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point from screens towards src/core, and production code never imports dev/.',
}));

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'Etapa makes no network calls.';
const NETWORK_PROPERTIES = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'geocodeAsync',
  'reverseGeocodeAsync',
].map((property) => ({ property, message: NETWORK_MESSAGE }));
const NETWORK_IMPORTS = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  {
    name: 'expo-location',
    importNames: ['geocodeAsync', 'reverseGeocodeAsync'],
    message: NETWORK_MESSAGE,
  },
];

const PRODUCTION_FILES = ['index.ts', '{app,components,src,modules}/**/*.{ts,tsx}'];
const CLOCK_MESSAGE = 'src/core takes the time as a parameter.';

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-empty': 'error',
    },
  },
  {
    files: [...PRODUCTION_FILES, 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./index.ts', './modules'], from: './dev' }] },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: '__DEV__', message: 'Development behavior belongs in dev/.' },
      ],
      'no-restricted-imports': ['error', { paths: NETWORK_IMPORTS }],
      'no-restricted-properties': ['error', ...NETWORK_PROPERTIES],
    },
  },
  {
    files: ['src/core/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'src/core is pure TypeScript.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "MemberExpression[property.name='now']", message: CLOCK_MESSAGE },
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: CLOCK_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['{app,components}/**/*.tsx'],
    plugins: { i18next: i18nextPlugin },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'should-validate-template': true,
          'jsx-attributes': {
            include: [
              'aria-label',
              'accessibility(Label|Hint)',
              '(confirm|cancel)?[lL]abel',
              'title',
              'body',
              'caption',
              'description',
              'placeholder',
              'suffix',
              'text',
            ],
          },
          // Text with no letters, such as a separator, is the same in every language.
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
    },
  },
]);

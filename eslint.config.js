const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each layer may import only from the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'services',
  'theme',
  'utils',
  'constants',
  'types',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

const releaseZone = {
  target: ['./src', './App.tsx', './index.ts'],
  from: ['./dev', './test', './e2e', './bench', './scripts'],
};

const HERMES_MESSAGE = 'Hermes lacks this built-in, although tsc accepts it.';

const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Iterator' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

/** A helper that is called on an iterator, as in `map.values().filter(…)`. */
const ITERATOR_HELPER_CALL = [
  'MemberExpression',
  '[property.name=/^(map|filter|flatMap|reduce|forEach|find|some|every|take|drop|toArray)$/]',
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]',
  '[object.callee.object.name!="Object"]',
].join('');

const IMPORT_ORDER = {
  groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
  pathGroups: [{ pattern: '@/**', group: 'internal' }],
  pathGroupsExcludedImportTypes: [],
  alphabetize: { order: 'asc', caseInsensitive: true },
  'newlines-between': 'always',
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
      'import/order': ['error', IMPORT_ORDER],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_CALL, message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/screens/**', 'src/components/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '/services/(?!errors)',
              allowTypeImports: true,
              message: 'Read and write through a hook.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);

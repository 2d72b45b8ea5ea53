const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each directory of src/ imports only from the directories after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'playback',
  'services',
  'database',
  'formats',
  'audio',
  'entitlement',
  'music',
  'seed',
  'theme',
  'utils',
  'types',
];
const DEVICE_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'services'];
const PURE_LAYERS = LAYERS.filter((layer) => !DEVICE_LAYERS.includes(layer));
const TEST_FILES = ['**/__tests__/**', 'test/**'];

const layerZones = LAYERS.map((layer, layerIndex) => ({
  target: `./src/${layer}`,
  from: ['./App.tsx', ...LAYERS.slice(0, layerIndex).map((upperLayer) => `./src/${upperLayer}`)],
}));
const productionZone = {
  target: ['./src', './App.tsx', './index.ts'],
  from: ['./dev', './test', './scripts'],
};
const missingHermesProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this built-in.' }));

module.exports = defineConfig([
  { ignores: ['android/', 'ios/', 'dist/', '**/.expo/', 'coverage/', 'playwright-report/'] },
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'Buffer'],
      'no-restricted-properties': ['error', ...missingHermesProperties],
    },
  },
  {
    files: PURE_LAYERS.map((layer) => `src/${layer}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['react', 'react-native', 'expo'], patterns: ['expo-*', '@expo/*'] },
      ],
    },
  },
]);

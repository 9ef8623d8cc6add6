const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const jestPlugin = require('eslint-plugin-jest');
const importSortPlugin = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

// A layer may import from its own group and from the groups after it.
const LAYER_GROUPS = [
  ['./app'],
  ['./src/templates'],
  ['./src/components', './src/hooks'],
  ['./src/actions'],
  ['./src/stores', './src/services'],
  ['./src/widgets'],
  ['./src/finder', './src/helpers', './src/astronomy', './src/types'],
];

const layerZones = LAYER_GROUPS.slice(1).map((group, index) => ({
  target: group,
  from: LAYER_GROUPS.slice(0, index + 1).flat(),
}));

const developmentCodeZone = {
  target: ['./app', './src', './index.ts'],
  from: ['./dev', './test'],
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'ios',
    'android',
    'coverage',
    'targets/widget/assets',
  ]),
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': importSortPlugin },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, developmentCodeZone] },
      ],
    },
  },
  { ...jestPlugin.configs['flat/recommended'], files: TEST_FILES },
]);

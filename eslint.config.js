const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];
const PLATFORM_PACKAGES = '^(react|react-native.*|expo.*|@expo.*|@react-.*|axios|node:.*)$';

/** Forbids imports of `forbiddenLayers`, dev/ and test/ in `layer`, by alias or relative path. */
function createLayerRule(layer, forbiddenLayers, extraPatterns = []) {
  const directories = [...forbiddenLayers, 'dev', 'test'];
  const layerPattern = {
    regex: `^(@|(\\.\\./)+)(${directories.join('|')})/`,
    message: `${layer} must not import from ${directories.join(', ')}.`,
  };
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [layerPattern, ...extraPatterns] }] },
  };
}

const platformPattern = {
  regex: PLATFORM_PACKAGES,
  message: 'This layer is platform-independent. Use an interface from AppServices.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptConfigs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: {
      globals: { jest: 'readonly', beforeEach: 'readonly', afterEach: 'readonly' },
    },
  },
  createLayerRule('domain', ['application', 'infrastructure', 'presentation'], [platformPattern]),
  createLayerRule('application', ['infrastructure', 'presentation'], [platformPattern]),
  createLayerRule('infrastructure', ['presentation']),
  createLayerRule('presentation', ['infrastructure']),
]);

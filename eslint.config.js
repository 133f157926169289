const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const phoneLintRules = require('./scripts/phone-lint-rules');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test-support/**', 'dev/jest/**', 'e2e/**'];
const MOBILE_SOURCE = './packages/mobile/src';

/** Forbids imports from the mobile directories `fromNames` inside the directory `targetName`. */
function createMobileZone(targetName, fromNames) {
  return {
    target: `${MOBILE_SOURCE}/${targetName}`,
    from: fromNames.map((fromName) => `${MOBILE_SOURCE}/${fromName}`),
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'screenshots', 'test-results']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // The type checker covers these, and they parse every imported package to do it.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: './packages', from: ['./dev', './e2e', './bench'] },
            { target: './packages', from: './packages/core/test-support' },
            { target: './packages/core', from: ['./packages/synth', './packages/mobile'] },
            { target: './packages/synth', from: './packages/mobile' },
            createMobileZone('services', ['stores', 'hooks', 'components', 'screens']),
            createMobileZone('stores', ['hooks', 'components', 'screens']),
            createMobileZone('hooks', ['screens']),
            createMobileZone('components', ['screens']),
          ],
        },
      ],
    },
  },
  { files: ['packages/{core,mobile}/src/**'], ignores: TEST_FILES, rules: phoneLintRules },
  {
    files: ['packages/core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', '@react-native*', '@shopify/*', 'node:*'] },
      ],
    },
  },
]);

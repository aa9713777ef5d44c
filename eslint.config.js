const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**/*.spec.ts'];

const restrictPaths = (target, from) => ({
  'import/no-restricted-paths': ['error', { zones: [{ target, from }] }],
});

module.exports = defineConfig([
  // The server has its own configuration.
  { ignores: ['server', '**/dist', '**/.expo', 'android', 'ios', 'src/api/schema.d.ts'] },
  expoConfig,
  {
    rules: {
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['dev/index.tsx'], rules: { '@typescript-eslint/no-require-imports': 'off' } },

  // Import boundaries
  { files: ['core/**'], rules: restrictPaths('core', ['src', 'server', 'dev', 'test', 'e2e']) },
  { files: ['dev/**'], rules: restrictPaths('dev', ['server', 'e2e']) },
  { files: ['src/**'], rules: restrictPaths('src', ['server', 'dev', 'e2e']) },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictPaths(['index.ts', 'src'], ['server', 'dev', 'e2e', 'test', 'core/testing']),
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'src/ may not test for the web platform.' },
      ],
    },
  },
]);

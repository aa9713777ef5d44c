import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const appImports = { regex: '^(\\.\\./)+src/', message: 'The server may not import the app.' };
const devImports = { regex: '^(\\.\\./)+(dev|benchmark)/', message: 'src/ may not import dev/.' };
const testImports = { regex: '^(\\.\\./)+test/', message: 'Only test files may import test/.' };
const sqlImports = {
  regex: '\\.repository\\.ts$|/database\\.ts$',
  message: 'A controller calls a service.',
};

export default defineConfig(
  { ignores: ['dist'] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    languageOptions: { parserOptions: { tsconfigRootDir: import.meta.dirname } },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['src/**'], rules: restrictImports(appImports, devImports, testImports) },
  {
    files: ['src/**/*.controller.ts'],
    rules: restrictImports(appImports, devImports, testImports, sqlImports),
  },
  { files: ['src/**/*.test.ts'], rules: restrictImports(appImports, devImports) },
);

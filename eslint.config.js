import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'server/{safety,reliability,install}/**'];

const neverImport = (folder, group) => ({
  files: [`${folder}/**`],
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message: 'See docs/architecture.md.' }] }] },
});

const theApp = ['@timesheet/app*', '**/app/src/**'];

export default defineConfig(
  globalIgnores(['dist', 'data', '**/.expo', '**/test-results']),
  { files: ['app/**'], extends: [expo] },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'no-undef': 'error', 'no-unused-vars': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  // The compiler already checks imports, and these rules would parse every package again to do so.
  {
    files: ['app/**'],
    rules: Object.fromEntries(
      ['no-unresolved', 'namespace', 'default', 'export', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  neverImport('domain/src', ['react', 'react-*', 'node:*', '@timesheet/*', '**/app/**', '**/server/**']),
  neverImport('server/src', theApp),
  neverImport('server/src/{embedded,upkeep}', [...theApp, '../http/*']),
  neverImport('server/src/db', [...theApp, '../http/*', '../embedded/*', '../upkeep/*']),
  neverImport('app/src', ['@timesheet/server*', '**/server/**']),
);

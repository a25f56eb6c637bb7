import { readdirSync } from 'node:fs';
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
const theServer = ['@timesheet/server*', '**/server/**'];

/** The screen folders that others use. Each may use only those before it, so there can be no circle. */
const sharedFolders = ['cash', 'statements', 'notes', 'paste', 'taken', 'timesheet', 'members', 'staff'];
const screenFolders = readdirSync(new URL('app/src/screens', import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

const appImports = (files, ...patterns) => ({
  files: [`app/src/${files}`],
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: theServer, message: 'See docs/architecture.md.' }, ...patterns] },
    ],
  },
});

const onlyFaces = (faces) => ({
  regex: `^(@/screens/(?!(${faces.join('|')})(/first-page)?$)|(\\.\\./)+screens/)`,
  message: `Of the screen folders, this file may import: ${faces.map((face) => `@/screens/${face}`).join(', ') || 'none'}.`,
});

function screenFolderImports(folder) {
  const rank = sharedFolders.indexOf(folder);
  const apart = [
    onlyFaces(rank < 0 ? sharedFolders : sharedFolders.slice(0, rank)),
    { regex: `^(\\.\\./)+(${screenFolders.join('|')})(/|$)`, message: 'Import another folder as @/screens/<folder>.' },
  ];
  const noScreens = {
    regex: '^\\..*(Screen|/screens)$',
    message: "Only screens.ts imports a screen, so that a folder's shared pieces load without its screens.",
  };
  return [
    appImports(`screens/${folder}/**`, ...apart, noScreens),
    appImports(`screens/${folder}/screens.ts`, ...apart),
  ];
}

/** Checks for ₺3,000 that ₺3,000,000 would pass. One that a text is absent may be that wide. */
const openEndedAmounts = [
  `CallExpression[callee.property.name=/^(toContain(Text)?|toMatch|getByText|text|line|row)$/] > Literal[value=/₺[\\d,]+$/]`,
  'Literal[regex.pattern=/^[^|]*(₺\\d+|\\d,\\d{3})(\\.\\*|$)/]',
].map((selector) => ({
  selector: `${selector}:not([parent.callee.name='wholeAmounts'], [parent.callee.object.property.name='not'])`,
  message: 'A longer amount would match too. Wrap this in wholeAmounts().',
}));

export default defineConfig(
  globalIgnores(['dist', 'data', '**/.expo', '**/test-results']),
  { files: ['app/**'], extends: [expo] },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'no-undef': 'error', 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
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
  {
    files: ['e2e/**', 'app/src/**/*.test.tsx'],
    rules: { 'no-restricted-syntax': ['error', ...openEndedAmounts] },
  },
  neverImport('domain/src', ['react', 'react-*', 'node:*', '@timesheet/*', '**/app/**', '**/server/**']),
  neverImport('server/src', theApp),
  neverImport('server/src/{embedded,upkeep}', [...theApp, '../http/*']),
  neverImport('server/src/db', [...theApp, '../http/*', '../embedded/*', '../upkeep/*']),
  appImports('**', onlyFaces([])),
  appImports('navigation/**', onlyFaces(['crash'])),
  appImports('navigation/screens.ts', onlyFaces(screenFolders.map((folder) => `${folder}/screens`))),
  appImports(
    'navigation/ScreenByName.web.tsx',
    onlyFaces(['auth/screens', 'home/screens', 'more/screens', 'timesheet/crew/CrewScreen']),
  ),
  screenFolders.flatMap(screenFolderImports),
);

import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/test/**', 'e2e/**'];

/** Lets the code in one folder import nothing from the others. */
const forbid = (target, from, message) => ({ target, from, message });

const layers = [
  forbid('contract', ['server', 'mobile', 'console'], 'The contract depends on nothing.'),
  forbid('mobile', ['server', 'console'], 'The app knows the server only through the contract.'),
  forbid('console', ['server', 'mobile'], 'The console knows the server only through the contract.'),
  forbid('server/src', ['mobile', 'console', 'server/test'], 'The server imports no client and no test.'),
  forbid(
    'server/src/platform',
    ['server/src/subjects', 'server/src/workflows'],
    'Imports run down the layers.',
  ),
  forbid(
    ['server/src/*.ts', 'server/src/{commands,platform,subjects,workflows}/**'],
    ['server/src/demo'],
    'Production runs without the demo.',
  ),
  forbid('server/src/subjects', ['server/src/workflows'], 'What crosses subjects belongs in a workflow.'),
];

const resolveWith = (project) => ({
  'import-x/resolver-next': [
    createTypeScriptImportResolver({ project: `${import.meta.dirname}/${project}` }),
  ],
});

export default defineConfig(
  {
    ignores: ['**/dist/', '**/.*/', 'test-results/', 'playwright-report/', 'mobile/ios/', 'mobile/android/'],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { globals: globals.node },
    settings: {
      ...resolveWith('tsconfig.json'),
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-irregular-whitespace': ['error', { skipTemplates: true, skipRegExps: true, skipJSXText: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layers }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    // A promise that nobody awaits can outlive its transaction.
    files: ['server/src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['{mobile,console}/**/*.{js,ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: globals.browser },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['console/**'], settings: resolveWith('console/tsconfig.json') },
  {
    // Metro and Jest load assets, settings and mocks with require.
    files: ['mobile/**'],
    settings: resolveWith('mobile/tsconfig.json'),
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: tests,
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: { '@typescript-eslint/no-explicit-any': 'off' },
  },
);

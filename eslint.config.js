const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const tests = ['**/__tests__/**', 'test/**', 'bench/screens/**'];

function forbidImports(files, group, message) {
  const neverShipped = { group: ['**/dev/**', '**/test/**'], message: 'Stand-ins are handed in.' };
  return {
    files,
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [neverShipped, { group, message }] }] },
  };
}

const serverSide = ['**/server/**', '@fernleaf/contract/schemas'];

module.exports = defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // A zod schema and its type share one name; tsc reports real clashes.
      '@typescript-eslint/no-redeclare': 'off',
      // tsc checks these too, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/export': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['src/**', 'contract/**'],
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'Segmenter', 'RelativeTimeFormat', 'ListFormat'].map(
          property => ({ property, message: 'Hermes may lack this.' })
        ),
      ],
    },
  },
  forbidImports(
    ['server/**', 'contract/**'],
    ['@/*', '**/src/**'],
    'The server never imports the app.'
  ),
  forbidImports(['src/**'], serverSide, 'The app takes only types and rules from the contract.'),
  forbidImports(
    ['src/hooks/**'],
    [...serverSide, '@/components/*'],
    'Imports run screen → hook → store → service.'
  ),
  forbidImports(
    ['src/store/**'],
    [...serverSide, '@/components/*', '@/hooks/*'],
    'Imports run screen → hook → store → service.'
  ),
  forbidImports(
    ['src/{services,lib,device}/**'],
    [...serverSide, '@/components/*', '@/hooks/*', '@/store/*'],
    'Imports run screen → hook → store → service.'
  ),
]);

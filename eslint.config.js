import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const inApp = (...folders) => folders.map((folder) => `./app/src/${folder}`);
const DRAWING = inApp('navigation', 'screens', 'components');
const WORKING = inApp('services', 'stores', 'api');

// Imports run one way: screens → hooks → stores and services → domain ← server.
const zones = [
  {
    target: ['./{app,server}/*.js', './{app,server}/src/**'],
    from: ['./dev', './test'],
  },
  {
    target: ['./domain/*.js', './domain/!(test)/**'],
    from: ['./app', './server', './dev', './test'],
  },
  { target: './server/src', from: './app' },
  { target: './app/src', from: './server' },
  { target: ['./app/App.js', './app/src/!(device)/**'], from: inApp('device') },
  { target: DRAWING, from: WORKING },
  { target: inApp('components'), from: inApp('screens', 'navigation') },
  { target: inApp('hooks'), from: DRAWING },
  { target: [...WORKING, ...inApp('utils', 'constants')], from: [...DRAWING, ...inApp('hooks')] },
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', '.data/']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // These parse every imported library; the bundler and Node report the same faults at once.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      // A browser has these too, so a missing import from React Native would pass unnoticed.
      'no-restricted-globals': ['error', 'Image', 'Keyboard', 'StyleSheet', 'Text'],
    },
  },
  {
    files: ['{app,domain,server}/**'],
    ignores: ['*/test/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['@hibinoki/*', '!@hibinoki/domain'] }],
    },
  },
  { files: ['{server,dev,test}/**', '*/*.config.*'], languageOptions: { globals: globals.node } },
  { files: ['app/test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);

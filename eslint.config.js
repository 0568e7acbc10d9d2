const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const APP_SOURCE = ['index.ts', 'app/**', 'src/**', 'modules/**'].map((pattern) =>
  pattern.endsWith('**') ? `${pattern}/*.{ts,tsx}` : pattern,
);
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const listDirectories = (...names) => names.map((name) => `./src/${name}`);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/generated', '.cache', 'engine', '**/android', '**/ios']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: APP_SOURCE,
    ignores: TESTS,
    rules: {
      // Content, file names and URLs must never reach a log.
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass stand-ins from a dev entry.' }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './app', './src', './modules'], from: ['./dev', './test', './bench'] },
            { target: './src', from: './app' },
            { target: './src/features', from: './src/shell' },
            {
              target: listDirectories('storage', 'services', 'design', 'i18n', 'domain'),
              from: listDirectories('features', 'shell'),
            },
            { target: './src/domain', from: listDirectories('storage', 'services', 'design', 'i18n') },
          ],
        },
      ],
    },
  },
  { settings: { 'import/resolver': { typescript: true } } },
]);

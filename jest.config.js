const { transform } = require('jest-expo/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const [babelJest, babelOptions] = transform[SCRIPT_PATTERN];

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'expo',
  '@expo',
  'standard-navigation',
  'phosphor-react-native',
  '@shopify/flash-list',
  '@kayahr/text-encoding',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(acceptance|browser)/'],
  modulePathIgnorePatterns: ['<rootDir>/(engine|\\.cache|bench/node_modules)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // Jest runs CommonJS, so `import()` must become `require()`.
  transform: {
    [SCRIPT_PATTERN]: [babelJest, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  testTimeout: 60_000,
};

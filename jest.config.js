const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'expo',
  '@expo',
  'standard-navigation',
  'phosphor-react-native',
  '@shopify/flash-list',
  '@exodus/bytes',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(acceptance|browser)/'],
  modulePathIgnorePatterns: ['<rootDir>/(engine|\\.cache|bench/node_modules)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  testTimeout: 60_000,
};

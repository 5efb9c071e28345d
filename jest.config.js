const untranspiledPackages = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs',
  '@dr.pogodin',
  '@sayem314',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 30_000,
  setupFiles: [
    '@shopify/flash-list/jestSetup',
    'react-native-gesture-handler/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
};

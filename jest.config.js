const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@sentry/react-native',
  '@?expo',
  'victory',
  'react-error-boundary',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/src', '<rootDir>/tests/unit', '<rootDir>/tests/integration'],
  testEnvironment: '<rootDir>/tests/utils/TimeZoneEnvironment.js',
  setupFilesAfterEnv: ['<rootDir>/tests/utils/setupTests.js'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  clearMocks: true,
  // On a cold cache, the first render of a suite includes Babel's transforms.
  testTimeout: 120_000,
};

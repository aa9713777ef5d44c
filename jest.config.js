const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@maplibre',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
  'cheap-ruler',
  'flatbush',
  'flatqueue',
  'kdbush',
  'pbf',
  'supercluster',
];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/set-up-jest.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
});

module.exports = {
  // The first test of a file also pays for transforming the modules that React Native loads lazily.
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    // Code that differs by platform also runs under the Android preset.
    createProject('android', ['**/*.platform.test.ts?(x)']),
  ],
};

// These ship only ES modules or untranspiled source to React Native.
const transformed = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'react-hook-form',
  '@hookform',
  '@standard-schema',
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test'],
  cacheDirectory: '<rootDir>/.cache/jest',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^@theme/(.*)$': '<rootDir>/../theme/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${transformed.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-worklets/plugin/',
  ],
  setupFiles: ['<rootDir>/test/support/timers.ts', 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/device.ts'],
});

module.exports = {
  projects: [projectFor('ios'), projectFor('android')],
  // With a cold cache, a file's first test also compiles the app.
  testTimeout: 300_000,
};

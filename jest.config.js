// A time zone with a half-hour offset exposes code that confuses local days with UTC days.
process.env.TZ = 'Asia/Colombo';

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
  'uuid',
  'victory',
  'yaml',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};

module.exports = {
  testTimeout: 120_000,
  maxWorkers: Math.min(6, require('node:os').availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      testMatch: ['**/*.test.tsx'],
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpScreenTests.js'],
    },
  ],
};

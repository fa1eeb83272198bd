const { transform } = require('jest-expo/jest-preset');

const babel = transform['\\.[jt]sx?$'];
const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
};
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  '@gorhom',
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/{unit,property}/**/*.test.ts'],
      transform: { '\\.ts$': babel },
    },
    {
      ...shared,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
      transform: { '\\.mjs$': babel },
      transformIgnorePatterns: [
        `/node_modules/(?!${UNCOMPILED.join('|')})`,
        '/node_modules/@react-native/babel-preset/',
      ],
    },
  ],
};

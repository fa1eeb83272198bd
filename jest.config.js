const SOURCE = '\\.[jt]sx?$';
const ENTRY = '^(?!.*node_modules).*\\bindex\\.tsx$';
const babelFor = (system) => require(`jest-expo/${system}/jest-preset`).transform[SOURCE];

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
  'saxen',
  'yoga-layout',
  'fontkit|brotli|dfa|unicode-(properties|trie)',
];

/** Resolves files as Metro does for that system, so that the libraries take their own Android or iOS paths. */
const phone = (system, folders) => ({
  ...shared,
  displayName: system,
  preset: `jest-expo/${system}`,
  testMatch: [`<rootDir>/test/${folders}/**/*.test?(.${system}).{ts,tsx}`],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
  transform: { [ENTRY]: '<rootDir>/test/native/bundleEntry.js', '\\.mjs$': babelFor(system) },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/{unit,property}/**/*.test.ts'],
      transform: { '\\.ts$': require('jest-expo/jest-preset').transform[SOURCE] },
    },
    phone('android', 'screens'),
    phone('ios', '{screens,device}'),
  ],
};

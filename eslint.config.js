const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const SHIPPED = ['index.tsx', 'Doorbook.tsx', '{app,components,constants,hooks,lib}/**'];

const ban = (message, ...group) => ({ group, message });
const layers = (...names) => names.flatMap((name) => [`@/${name}/**`, `../**/${name}/**`]);
const above = (...names) => ban('Imports run one way: app, components, hooks, lib.', ...layers(...names));

const TOOLING = ban('Nothing shipped imports tooling.', ...layers('dev', 'test', 'bench'));
const DEVICE = ban('Only index.tsx hands in the device services.', '@/lib/device/**', '../**/device/**');
const NATIVE = ban(
  'Reach native packages through lib/services.',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'react-native-maps',
  ...[
    'crypto',
    'document-picker',
    'file-system',
    'haptics',
    'local-authentication',
    'localization',
    'location',
    'navigation-bar',
    'network',
    'notifications',
    'print',
    'screen-capture',
    'secure-store',
    'sharing',
  ].map((name) => `expo-${name}`),
);
const UI = ban('The rules stay free of React and Expo.', 'react', 'react-*', 'expo', 'expo-*', 'zustand');

function restrictImports(files, ...patterns) {
  const paths = [
    { name: 'date-fns', message: 'Import one function at a time: the root adds 0.3 MB.' },
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'Import one icon at a time: the root adds 2.6 MB.',
    },
    {
      name: '@shopify/flash-list',
      importNames: ['FlashList'],
      message: 'Use RecycledList, which cannot throw as it shrinks.',
    },
    { name: 'react-native', importNames: ['Alert'], message: "Use the app's own dialog." },
    ...['expo-linking', 'expo-constants'].map((name) => ({
      name,
      message: 'Installed for the router alone.',
    })),
  ];
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { paths, patterns: [TOOLING, ...patterns] }] },
  };
}

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  ...['RelativeTimeFormat', 'PluralRules', 'Segmenter', 'ListFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({
      object: 'Intl',
      property,
    }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
].map((entry) => ({ ...entry, message: 'Hermes cannot be counted on to have this.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: SHIPPED,
    rules: {
      // A log can outlive the app and be read by others, and records are about real people.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'Nothing is uploaded.',
        })),
        { name: '__DEV__', message: 'Only the dev entry hands in stand-ins.' },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_ON_HERMES,
        { property: 'localeCompare', message: 'It stalls long lists on Hermes. Sort by naturalKey.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^min(Width|Height)$/] > Literal[value=/%$/]',
          message: 'On a phone, Yoga takes this share of the grandparent, not the parent.',
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  restrictImports(['index.tsx']),
  restrictImports(['Doorbook.tsx', 'app/**'], NATIVE, DEVICE),
  restrictImports(['components/**'], NATIVE, DEVICE, above('app')),
  { files: ['components/layout/RecycledList.tsx'], rules: { 'no-restricted-imports': 'off' } },
  restrictImports(['hooks/**'], NATIVE, DEVICE, above('app', 'components')),
  restrictImports(['{lib,constants}/**'], NATIVE, DEVICE, above('app', 'components', 'hooks')),
  restrictImports(['lib/device/**'], above('app', 'components', 'hooks')),
  restrictImports(
    ['lib/!(device|services|stores|theme)/**'],
    NATIVE,
    DEVICE,
    UI,
    above('app', 'components', 'hooks'),
  ),
]);

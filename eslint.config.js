const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TESTS = ['**/*.test.*', 'tests/**'];

/** From the top down. A layer may import those below it. */
const LAYERS = [
  ['app'],
  ['components', 'src/hooks'],
  ['src/store', 'src/auth'],
  ['src/ranch', 'src/offline'],
  ['src/records', 'src/scheduling'],
];
const under = (folder) => [`@/${folder}`, `@/${folder}/**`];
const REACT = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*', '@react-navigation/*'];
const ENTRY_ONLY = [...under('src/firebase'), ...under('src/devices/expo'), 'firebase', 'firebase/*'];
const NEVER_SHIPPED = [...under('dev'), ...under('tests'), 'node:*', '../../*'];
const ALSO_CLOSED = {
  components: ['src/hooks', 'src/store', 'src/auth', 'src/offline'].flatMap(under),
  'src/ranch': [...REACT, ...under('src/offline'), ...under('src/devices')],
  'src/offline': [...REACT, ...under('src/ranch')],
  'src/records': [...REACT, ...under('src/devices')],
  'src/scheduling': [...REACT, ...under('src/devices')],
};

const MISSING_FROM_HERMES = 'Hermes does not implement it.';
const SLOW_IN_HERMES = 'On Android, each call crosses into Java. Use the helpers in src/records.';

/** The `lib` in tsconfig.json excludes the other built-ins that Hermes lacks. */
const HERMES_RULES = {
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: MISSING_FROM_HERMES },
    { object: 'crypto', message: MISSING_FROM_HERMES },
    { object: 'Intl', message: SLOW_IN_HERMES },
    ...[
      'localeCompare',
      'toLocaleString',
      'toLocaleDateString',
      'toLocaleTimeString',
      'toLocaleLowerCase',
      'toLocaleUpperCase',
    ].map((property) => ({ property, message: SLOW_IN_HERMES })),
  ],
};

const closedImports = (files, group) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { group: [...NEVER_SHIPPED, ...group], message: 'See the layers in docs/architecture.md.' },
        ],
      },
    ],
    'no-restricted-globals': [
      'error',
      'window',
      'document',
      'navigator',
      'localStorage',
      'Buffer',
      '__DEV__',
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**', '.cache/**', 'functions/lib/**', 'test-results/**'] },
  expo,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // TypeScript makes the same checks, many times faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  { files: ['app/**', 'components/**', 'src/**'], ignores: TESTS, rules: HERMES_RULES },
  closedImports(['index.tsx', 'constants/**', 'src/**'], []),
  ...LAYERS.flatMap((layer, depth) =>
    layer.map((folder) =>
      closedImports(
        [`${folder}/**`],
        [...LAYERS.slice(0, depth).flat().flatMap(under), ...ENTRY_ONLY, ...(ALSO_CLOSED[folder] ?? [])],
      ),
    ),
  ),
]);

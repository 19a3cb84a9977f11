/** The layers of src/, highest first. A layer imports only from the rows below its own. */
const LAYER_ROWS = [
  ['screens'],
  ['features'],
  ['sync'],
  ['services', 'database'],
  ['domain', 'platform'],
];
const UI_DIRECTORIES = ['components', 'navigation', 'hooks'];
/** The data hooks in src/features are built on these. */
const GENERIC_HOOKS = ['useAppDispatch', 'useAppSelector', 'useNow'];
const TEST_FILES = ['*.test.ts', '*.test.tsx', '*.spec.ts'];

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/e2e/**', '**/benchmarks/**', 'react-dom', 'react-native-web'],
  message: 'The app must build without the development tools.',
};
const NATIVE_ADAPTER_IMPORTS = {
  group: ['**/platform/native', '**/platform/native/**'],
  message: 'Only index.js imports the native adapters. Take the capability from Services.',
};
const REACT_IMPORTS = {
  group: ['react', 'react-native', 'react-native-*', 'react-redux'],
  message: 'src/domain holds pure rules, without React or I/O.',
};

function restrictImports(patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [DEVELOPMENT_IMPORTS, NATIVE_ADAPTER_IMPORTS, ...patterns] },
    ],
  };
}

function createLayerOverride(layer, rowIndex) {
  const higherDirectories = [...UI_DIRECTORIES, ...LAYER_ROWS.slice(0, rowIndex).flat()];
  const upwardImports = {
    group: [
      ...higherDirectories.map(directory => `**/${directory}/*`),
      // The API's generated types are the vocabulary of every layer.
      '!**/services/generated',
      ...(layer === 'features' ? GENERIC_HOOKS.map(name => `!**/hooks/${name}`) : []),
    ],
    message: `src/${layer} must not import from a higher layer.`,
  };
  return {
    files: [`src/${layer}/**`],
    excludedFiles: TEST_FILES,
    rules: restrictImports(layer === 'domain' ? [upwardImports, REACT_IMPORTS] : [upwardImports]),
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'playwright-report/', 'server/', 'src/services/generated/', 'vendor/'],
  reportUnusedDisableDirectives: true,
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    // React Navigation takes its headers and icons as render props.
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    // NativeWind classes do not reach animated views, and theme colors are runtime values.
    'react-native/no-inline-styles': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
    { files: ['jest.*.js'], env: { jest: true } },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports([]),
        'no-restricted-properties': [
          'error',
          { object: 'Alert', property: 'alert', message: 'Use the confirmation sheet.' },
        ],
        'no-restricted-syntax': [
          'error',
          { selector: 'Literal[value="web"]', message: 'The app must not test for the browser.' },
        ],
      },
    },
    ...LAYER_ROWS.flatMap((layers, rowIndex) =>
      rowIndex === 0 ? [] : layers.map(layer => createLayerOverride(layer, rowIndex)),
    ),
    {
      files: ['src/**/*.web.*'],
      rules: {
        'no-restricted-syntax': [
          'error',
          { selector: 'Program', message: 'Browser stand-ins belong in dev/preview.' },
        ],
      },
    },
    {
      files: ['e2e/**'],
      rules: {
        // Playwright reads a fixture's dependencies from its first parameter, even if it has none.
        'no-empty-pattern': 'off',
      },
    },
  ],
};

const UNSHIPPED = ['dev', 'test'];
const TESTS = ['*.test.*', '*.spec.*'];

// Imports run downward: a layer may use only those after it.
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'services',
  'shared',
];

const forbidImports = (files, folders, allowed = []) => ({
  files,
  excludedFiles: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          ...folders.flatMap(folder => [`./${folder}/*`, `../**/${folder}/*`]),
          ...allowed.map(file => `!../**/${file}`),
        ],
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'dist/', 'coverage/', 'test-results/'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: { '@typescript-eslint/no-explicit-any': 'error', 'no-redeclare': 'off' },
    },
    { files: ['*.js'], env: { node: true } },
    forbidImports(
      ['./index.js', './App.tsx', './config.ts', '{locales,theme,utils}/**'],
      [...UNSHIPPED, 'server'],
    ),
    ...APP_LAYERS.map((layer, index) =>
      forbidImports(
        [`${layer}/**`],
        [...UNSHIPPED, 'server', ...APP_LAYERS.slice(0, index)],
        ['navigation/types'],
      ),
    ),
    forbidImports(
      ['server/**'],
      [...UNSHIPPED, ...APP_LAYERS.slice(0, -1), 'locales', 'theme', 'utils'],
    ),
  ],
};

const { readdirSync } = require('node:fs');

// A folder under src/ imports only from those after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'store',
  'services',
  'theme',
  'domain',
];
const SCREENS = readdirSync(`${__dirname}/src/screens`).filter(
  name => !name.includes('.'),
);
const TESTS = ['test/**', '**/*.test.*'];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(above => `src/${above}`),
  })),
  ...SCREENS.map(screen => ({
    target: `src/screens/${screen}`,
    from: 'src/screens',
    except: [screen, 'routes.ts'],
  })),
  {
    target: ['src', 'App.tsx', 'index.js'],
    from: ['dev', 'test', 'tools', 'bench'],
  },
  { target: 'src', from: 'generated' },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    'build',
    'generated',
    'android',
    'ios',
    'vendor',
    '!.eslintrc.js',
    '!.prettierrc.js',
  ],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'no-undef': 'off',
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TESTS,
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    {
      files: ['src/**', 'App.tsx', 'index.js'],
      excludedFiles: TESTS,
      rules: {
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: [
        ...TESTS,
        'src/theme/**',
        'src/components/atoms/Text.tsx',
      ],
      rules: {
        'no-restricted-globals': [
          'error',
          '__DEV__',
          'process',
          'window',
          'document',
          'fetch',
          'XMLHttpRequest',
          'WebSocket',
        ],
        'no-restricted-imports': [
          'error',
          {
            name: 'react-native',
            importNames: ['Text'],
            message: 'Use components/atoms/Text, which sets a bundled font.',
          },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Colours belong in src/theme.',
          },
          {
            selector: 'Literal[value="web"]',
            message: 'The app never asks where it runs. Hand a service in.',
          },
        ],
      },
    },
    { files: TESTS, env: { jest: true, node: true, browser: true } },
  ],
};

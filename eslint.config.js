const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const SHARED_DIRECTORIES = ['./src/components', './src/api', './src/offline', './src/store'];
const BASE_DIRECTORIES = ['./src/lib', './src/theme'];

const importZones = [
  {
    target: ['./app', './src', './index.tsx'],
    from: ['./dev', './e2e'],
    message: 'The release must build without dev/ and e2e/.',
  },
  { target: './src', from: './app', message: 'Routes import screens, never the reverse.' },
  {
    target: [...SHARED_DIRECTORIES, ...BASE_DIRECTORIES, './src/device', './src/i18n'],
    from: './src/features',
    message: 'Shared code must not depend on a feature.',
  },
  {
    target: BASE_DIRECTORIES,
    from: SHARED_DIRECTORIES,
    message: 'src/lib and src/theme are the lowest layer.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    'dev/var',
    'playwright-report',
    'server',
    'src/api/generated',
    'test-results',
  ]),
  expoConfig,
  prettierConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // Parsing packages' sources dominates the run time, and tsc already checks their exports.
    settings: { 'import/ignore': ['node_modules', 'src/api/generated'] },
    rules: {
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['app/**', 'src/**', 'index.tsx'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // Metro bundles all of a package's index, so these are imported by subpath.
      'no-restricted-imports': ['error', 'date-fns', '@expo/vector-icons'],
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'A double tap pushes the screen twice. Use router.navigate.',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // The rule mistakes Playwright's `use` callback for React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);

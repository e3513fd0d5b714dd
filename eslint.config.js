import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { layers } from './eslint.layers.js';

const TESTS = ['**/test/**', '**/bench/**', 'e2e/**'];
const COLOUR = String.raw`/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\(|(white|black|red|green|blue|gr[ae]y)$)/i`;
const COLOUR_MESSAGE = 'Take colours from constants/theme.ts.';

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.cache',
    '**/.expo',
    'data',
    'test-results',
    'playwright-report',
    'apps/mobile/{ios,android}',
  ]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-warning-comments': ['error', { terms: ['fixme', 'todo:'] }],
      // tsc checks imports. These rules would parse every dependency again, for minutes.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['apps/mobile/{app,components,config,constants,lib}/**'],
    ignores: ['apps/mobile/constants/theme.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOUR}]`, message: COLOUR_MESSAGE },
        { selector: `TemplateElement[value.raw=${COLOUR}]`, message: COLOUR_MESSAGE },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: '@expo/vector-icons',
          message: 'This bundles every icon font. Import @expo/vector-icons/Ionicons.',
        },
      ],
    },
  },
  layers,
  {
    // Only the app has its environment compiled in.
    ignores: ['apps/mobile/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // Fixtures take `{}`, and have names like `use` that are not React's.
    files: TESTS,
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['apps/mobile/test/native/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);

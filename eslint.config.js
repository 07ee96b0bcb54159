const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** The directories that each product directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  core: [],
  theme: [],
  state: ['core'],
  server: ['core'],
  ui: ['state', 'core', 'theme'],
  app: ['ui', 'state', 'core', 'theme'],
  device: ['ui', 'core', 'theme'],
};
const TOOLING_DIRECTORIES = ['dev', 'tests', 'benchmarks'];
const ALL_DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), ...TOOLING_DIRECTORIES];

const restrictedZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
    target,
    from: ALL_DIRECTORIES.filter((directory) => directory !== target && !allowed.includes(directory)),
  })),
  { target: ['index.ts', 'registerApp.tsx'], from: ['server', ...TOOLING_DIRECTORIES] },
];

module.exports = defineConfig([
  { ignores: ['dist', 'data', 'test-results', '**/.expo', '**/ios', '**/android'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type check covers these four, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['tests/**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['core/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*'] }] },
  },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'rules', 'types'];
const TOOLING_DIRECTORIES = ['dev', 'tests', 'scripts'];

function forbidImports(files, directories, packages = []) {
  const patterns = [
    { regex: `^@/(${directories.join('|')})(/|$)`, message: 'Imports run one way; see docs/architecture.md.' },
    { regex: '^\\.\\./', message: 'Import through the @/ alias.' },
    { regex: '^lodash$', message: 'Import single lodash functions.' },
    ...packages.map((name) => ({ regex: `^${name}`, message: 'The rules are pure TypeScript.' })),
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['server/', '**/build/', 'android/', 'ios/', '**/.expo/', 'services/api/schema.d.ts']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  forbidImports(['index.ts', 'modules/**'], TOOLING_DIRECTORIES),
  forbidImports(
    ['{services,utils,constants,data}/**'],
    [...TOOLING_DIRECTORIES, 'app', 'components', 'hooks', 'store'],
  ),
  ...LAYERS.map((layer, index) => forbidImports([`${layer}/**`], [...TOOLING_DIRECTORIES, ...LAYERS.slice(0, index)])),
  forbidImports(
    ['rules/**'],
    [...TOOLING_DIRECTORIES, 'app', 'components', 'hooks', 'store', 'services', 'data'],
    ['react', 'expo'],
  ),
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['tests/support/jest-setup.js'],
    languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly' } },
  },
]);

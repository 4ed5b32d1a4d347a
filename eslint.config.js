const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only from the layers after it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['stores', 'api', 'adapters'],
  ['domain'],
];

const DEV_IMPORT = { group: ['**/dev/**'], message: 'Production code must not import from dev/.' };
const SOURCE_FILES = ['index.ts', 'app.config.ts', '{src,dev,scripts}/**/*.{ts,tsx}'];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayer(directories, index) {
  const upperLayers = LAYERS.slice(0, index).flat();
  const upwardImport = {
    group: [...upperLayers.map((directory) => `@/${directory}/*`), '!@/api/schema'],
    message: `Imports go one way: ${LAYERS.map((layer) => layer.join(', ')).join(' → ')}.`,
  };
  return restrictImports(
    directories.map((directory) => `src/${directory}/**/*.{ts,tsx}`),
    [DEV_IMPORT, upwardImport],
  );
}

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'test-results/', 'src/api/schema.d.ts']),
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: SOURCE_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          pathGroupsExcludedImportTypes: [],
          pathGroups: [
            { pattern: '@assets/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
        },
      ],
    },
  },
  restrictImports(['index.ts', 'src/**/*.{ts,tsx}'], [DEV_IMPORT]),
  ...LAYERS.map(restrictLayer),
]);

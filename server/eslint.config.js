import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const DEVELOPMENT_CODE = {
  regex: '^\\..*/(dev|test|bench)/',
  message: 'Production code must not import from dev/, test/ or bench/.',
};
const ROUTES_AND_JOBS = {
  regex: '^\\..*([/-]routes\\.js$|/jobs/)',
  allowTypeImports: true,
  message: 'Imports go one way: routes and jobs, then services, then repositories and clients.',
};
const SERVICES = { ...ROUTES_AND_JOBS, regex: '^\\..*[/-]service\\.js$' };

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  globalIgnores(['dist', 'city-data', '.dev-data']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['{src,dev,bench}/**/*.ts'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['dev/console/public/**'], languageOptions: { globals: globals.browser } },
  { files: ['src/**'], rules: restrictImports(DEVELOPMENT_CODE) },
  {
    files: ['src/{modules,http}/**'],
    ignores: ['**/*routes.ts'],
    rules: restrictImports(DEVELOPMENT_CODE, ROUTES_AND_JOBS),
  },
  {
    files: ['src/{clients,db}/**', 'src/**/*repository.ts'],
    rules: restrictImports(DEVELOPMENT_CODE, ROUTES_AND_JOBS, SERVICES),
  },
);

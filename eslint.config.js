import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEV_IMPORTS = ['@tiedown/dev', '**/dev/**'];
const SERVER_IMPORTS = ['@tiedown/server', '**/server/src/**'];
const MOBILE_IMPORTS = ['@tiedown/mobile', '**/mobile/src/**'];

/** Imports point from dev to apps to domain. Tests may import dev. */
function restrictImports(directory, group) {
  const message = `${directory} must not depend on this module.`;

  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'data', 'dev/.data', 'apps/mobile/{android,ios,assets}']),
  eslint.configs.recommended,
  typescriptEslint.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        project: ['packages/*/tsconfig.json', 'apps/*/tsconfig.json', 'tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['apps/mobile/**', 'dev/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports('packages/domain', [
    ...DEV_IMPORTS,
    ...SERVER_IMPORTS,
    ...MOBILE_IMPORTS,
    'node:*',
    'react',
    'react-native',
  ]),
  restrictImports('apps/server', [...DEV_IMPORTS, ...MOBILE_IMPORTS]),
  restrictImports('apps/mobile', [...DEV_IMPORTS, ...SERVER_IMPORTS]),
  {
    files: [...TEST_FILES, '**/*.{js,cjs,mjs}'],
    extends: [typescriptEslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.test.tsx'],
    ignores: ['apps/mobile/src/device/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'jest',
          property: 'mock',
          message: 'Only a test in src/device has its own sandbox.',
        },
      ],
    },
  },
);

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

import { importRules } from './eslint.imports.mjs';

const TEST_FILES = ['test/**', '**/__tests__/**'];
const COLOR_LITERAL = String.raw`Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\(|hsla?\()/]`;

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', 'mobile/android', 'mobile/ios']),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: 'error',
      'sort-imports': ['error', { ignoreCase: true, ignoreDeclarationSort: true }],
      'max-lines': ['error', { max: 300 }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['{core,mobile,backend,ml}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['mobile/src/**', 'dev/preview/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/exhaustive-deps': 'error', 'react-hooks/rules-of-hooks': 'error' },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/shared/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: COLOR_LITERAL, message: 'Define color values in shared/theme.' },
        { selector: "Literal[value='web']", message: 'Browser-specific code belongs in dev/.' },
      ],
    },
  },
  importRules,
);

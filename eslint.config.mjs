import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'benchmarks/**'];

function forbidWorkspaces(...names) {
  return {
    regex: `^(@prizetally/|(\\.\\./)+)(${names.join('|')})([/-]|$)`,
    message: `This workspace must not import ${names.join(', ')}.`,
  };
}

const MOBILE_BOUNDARY = forbidWorkspaces('functions', 'dev', 'tests');
const STORAGE_BOUNDARY = {
  regex: '^(firebase/|@firebase/|@react-native-async-storage/)',
  message: 'Only mobile/src/data calls Firebase or AsyncStorage.',
};
const ADAPTER_BOUNDARY = {
  regex: '/adapters/',
  message: 'Only an entry point imports an adapter.',
};
const DATA_BOUNDARY = {
  regex: '/data/',
  allowTypeImports: true,
  message: 'A view calls a hook, and the hook calls data/.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/build/', '**/dist/', '**/.expo/']),
  js.configs.recommended,
  typescript.configs.strict,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['{mobile,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{domain,mobile}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement Array.prototype.toSorted.' },
      ],
    },
  },
  restrictImports(
    ['domain/**'],
    [
      forbidWorkspaces('functions', 'mobile', 'dev', 'tests'),
      { regex: '^(react|expo|@?firebase|node:)', message: 'domain/ holds pure rules only.' },
    ],
  ),
  restrictImports(['functions/**'], [forbidWorkspaces('mobile', 'dev', 'tests')]),
  restrictImports(['mobile/**'], [MOBILE_BOUNDARY]),
  restrictImports(
    ['mobile/App.tsx', 'mobile/src/**'],
    [MOBILE_BOUNDARY, ADAPTER_BOUNDARY, STORAGE_BOUNDARY],
  ),
  restrictImports(['mobile/src/data/**'], [MOBILE_BOUNDARY, ADAPTER_BOUNDARY]),
  restrictImports(
    ['mobile/src/{screens,components,listitems,modals,navigation}/**'],
    [MOBILE_BOUNDARY, ADAPTER_BOUNDARY, STORAGE_BOUNDARY, DATA_BOUNDARY],
  ),
);

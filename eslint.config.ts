import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const SOURCE_FILES = ['{domain,server,app}/**/*.{ts,tsx}'];

const INTL_MISSING_FROM_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
].map((property) => ({
  object: 'Intl',
  property,
  message: 'Hermes does not implement it.',
}));

const ENVIRONMENT = {
  object: 'process',
  property: 'env',
  message: 'Only config.ts reads the environment.',
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/ios/',
    '**/android/',
    '.cache/',
    '.data/',
    'test-results/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: SOURCE_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-properties': ['error', ENVIRONMENT],
    },
  },
  {
    files: ['{domain,app}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ENVIRONMENT,
        ...INTL_MISSING_FROM_HERMES,
      ],
    },
  },
  {
    files: ['{server,app}/{config,app.config}.ts'],
    rules: { 'no-restricted-properties': 'off' },
  },
  {
    files: ['{app,dev/app}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': { rules: reactHooks.rules } },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    // Metro loads its configuration as CommonJS.
    files: ['{app,dev/app}/*.config.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
);

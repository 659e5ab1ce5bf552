import js from '@eslint/js';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';
import {folderRule} from './scripts/folderOrder.js';

const TESTS = ['**/*.test.{ts,tsx}'];
const SOURCE = [
  '{app,domain,server}/src/**/*.{ts,tsx}',
  'app/{web,demo}/**/*.{ts,tsx}',
  'server/demo/**/*.ts',
];

const onlyTimeUsesMoment = {
  group: ['moment', 'moment-timezone'],
  message: 'Use time.ts in domain, so that phone and server agree.',
};

export default ts.config(
  {
    ignores: [
      '**/dist',
      '**/build',
      'app/ios',
      'app/android',
      'data',
      'test-results',
    ],
  },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['app/*.js', 'app/test/**', 'app/**/*.test.{ts,tsx}'],
    languageOptions: {globals: globals.jest},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: SOURCE,
    ignores: TESTS,
    extends: [ts.configs.recommendedTypeCheckedOnly],
    plugins: {'import-x': importX},
    languageOptions: {
      parserOptions: {
        project: ['domain', 'server', 'app', 'app/web'].map(
          folder => `${folder}/tsconfig.json`,
        ),
        tsconfigRootDir: import.meta.dirname,
      },
    },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {patterns: [onlyTimeUsesMoment]},
      ],
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': folderRule,
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: [...TESTS, 'server/src/features/booking/rows.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name=/^(insertInto|updateTable|deleteFrom)$/][arguments.0.value="bookings"]',
          message: 'Only booking/rows.ts writes bookings.',
        },
      ],
    },
  },
  {
    files: ['app/src/{screens,widgets,components}/**/*.{ts,tsx}'],
    // Every screen shares what WithMe reads, and the socket keeps it fresh.
    ignores: [...TESTS, '**/WithMe.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@tanstack/react-query',
          importNames: ['useQuery', 'useInfiniteQuery'],
          message: 'Use useRead, which reads again when the screen returns.',
        },
        {
          name: '@group-fitness/domain/palette',
          message: 'Use useColors or themedStyles.',
        },
      ],
    },
  },
  {
    files: ['domain/src/time.ts'],
    rules: {'@typescript-eslint/no-restricted-imports': 'off'},
  },
  {
    files: ['{app,domain}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        {name: 'structuredClone', message: 'Hermes lacks it.'},
      ],
      'no-restricted-properties': [
        'error',
        ...[
          {object: 'Intl', property: 'PluralRules'},
          {object: 'Intl', property: 'RelativeTimeFormat'},
          {object: 'Object', property: 'groupBy'},
          {property: 'toSorted'},
        ].map(missing => ({...missing, message: 'Hermes lacks it.'})),
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: {'react-hooks': reactHooks, i18next},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '(.*L|l|aria-l)abel',
              '(sub)?title',
              'message',
              '(.*H|h)int',
              'caption',
              'detail',
              'placeholder',
            ],
          },
          callees: {exclude: ['.*']},
          'object-properties': {
            include: ['label', 'title', 'message', 'caption'],
          },
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            onlyTimeUsesMoment,
            {
              group: ['zod', '@group-fitness/domain/api/*'],
              allowTypeImports: true,
              message:
                'Import types only, so that zod stays out of the bundle.',
            },
          ],
        },
      ],
    },
  },
);

import js from '@eslint/js';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}'];
const SOURCE = [
  '{app,domain,server}/src/**/*.{ts,tsx}',
  'app/web/**/*.{ts,tsx}',
  'server/demo/**/*.ts',
];

/** Zones that let each folder import only those listed after it. */
const oneWay = (root, folders) =>
  folders.slice(1).map((folder, above) => ({
    target: `${root}/${folder}`,
    from: folders.slice(0, above + 1).map(higher => `${root}/${higher}`),
    message: `Imports run one way: ${folders.join(' > ')}.`,
  }));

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
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...oneWay('app/src', [
              'navigation',
              'screens',
              'hooks',
              'services',
              'core',
              'components',
              'device',
              'utils',
              'assets',
            ]),
            ...oneWay('server/src', ['features', 'platform']),
            {target: 'domain', from: ['app/src', 'server']},
            {target: 'app', from: 'server'},
            {target: 'server', from: 'app'},
          ],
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

const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** Forbids imports from dev/, test/ and the given src/ directories. */
function restrictImports(files, forbiddenDirectories, forbiddenPaths = []) {
  const directories = ['dev', 'test', ...forbiddenDirectories].join('|');
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...forbiddenPaths,
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name> (2.3 MB less).',
            },
          ],
          patterns: [
            {
              regex: `^(\\.\\./)*(${directories})(/|$)`,
              message:
                'Imports point one way: scenes, features, data, then services and domain.',
            },
          ],
        },
      ],
    },
  };
}

const missingInHermes = 'Hermes does not implement this API.';

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'build/',
      '.cache/',
      'screenshots/',
      'test-results/',
      '**/*.generated.ts',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['src/**', 'App.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        {name: 'structuredClone', message: missingInHermes},
        {name: 'TextDecoder', message: missingInHermes},
      ],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: missingInHermes},
        {object: 'Object', property: 'groupBy', message: missingInHermes},
        {object: 'Map', property: 'groupBy', message: missingInHermes},
      ],
    },
  },
  restrictImports(['src/**', 'App.tsx', 'index.js'], []),
  restrictImports(
    ['watch/**'],
    ['scenes', 'components'],
    [
      {
        name: 'i18n',
        message:
          'Import i18n/en/<namespace>: i18n-js would exceed the 60 KB budget.',
      },
    ],
  ),
  restrictImports(['src/features/**', 'src/components/**'], ['scenes']),
  restrictImports(['src/data/**'], ['scenes', 'features', 'components']),
  restrictImports(
    ['src/services/**'],
    ['scenes', 'features', 'components', 'data'],
  ),
  restrictImports(
    ['src/domain/**'],
    ['scenes', 'features', 'components', 'data', 'services', 'i18n', 'utils'],
  ),
];

const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.spec.{ts,tsx}', '**/test/**'];

/** Maps each production directory to the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  'index.ts': ['server', 'dev', 'test'],
  app: ['server', 'dev', 'test'],
  components: ['app', 'server', 'dev', 'test'],
  lib: ['app', 'components', 'server', 'dev', 'test'],
  domain: ['app', 'components', 'lib', 'server', 'dev', 'test'],
  dev: ['server'],
  server: ['app', 'components', 'lib', 'dev', 'test'],
  'server/src': ['server/dev', 'server/test', 'server/benchmarks'],
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'lib/api/generated/',
    'android/',
    'ios/',
    'test-results/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    settings: {
      'import/resolver': {
        typescript: { project: ['tsconfig.json', 'server/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // react-native-svg deprecates x and y as transforms, which also marks the coordinates of Rect and Text.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })),
        },
      ],
      // The type checker covers these, and they parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|date-fns$|@date-fns/tz$)',
              message: 'domain/ may import only date-fns and @date-fns/tz.',
            },
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['**/*.spec.{ts,tsx}'], rules: { 'import/no-restricted-paths': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  prettierConfig,
  { rules: { curly: ['error', 'multi-line'] } },
]);

const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** The layers of `src/`, top first. A layer imports only itself and the layers below it. */
const LAYERS = [
  'app',
  'features',
  'components',
  'hooks',
  'store',
  'reports',
  'theme',
  'i18n',
  'sync',
  'api',
  'db',
  'services',
  'domain',
  'types',
];
const FIRST_PORTABLE_LAYER = LAYERS.indexOf('reports');
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'e2e/**'];

const NATIVE_MODULES = {
  regex: '^(@?react-native|@?expo|@sentry|nativewind)',
  message: 'This layer also runs in Node. Use a service.',
};
const DATA_ACCESS = {
  regex: '^@/(db|store|sync|api)/',
  message: 'The UI kit receives its data through props.',
};
const SIBLING_FEATURES = { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias.' };

function restrictImports(directory, layer, extraPatterns) {
  const upperLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  const patterns = [
    { regex: '^@dev/', message: 'Only tests import dev/.' },
    { regex: '^@/features/[^/]+/', message: 'Import a feature through its index.ts.' },
    { regex: '^@/services/native', message: 'Only an entry point imports the native services.' },
    ...upperLayers.map((name) => ({
      regex: `^@/${name}(/|$)`,
      message: `${layer} is below ${name}.`,
    })),
    ...extraPatterns,
  ];
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const FUNCTION_STYLE = {
  selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
  message: 'NativeWind drops function styles on a phone. Use an active: class.',
};
const COLOR_LITERAL = {
  selector: 'Literal[value=/#[0-9a-f]{3,8}\\b|rgba?\\(/i]',
  message: 'Use a colour token from the theme.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/*.generated.*', 'server', 'test-results']),
  expoConfig,
  {
    // The type checker covers these rules.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      'no-nested-ternary': 'error',
    },
    settings: { 'import/internal-regex': '^@(dev)?/', 'import/resolver': { typescript: true } },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-syntax': ['error', FUNCTION_STYLE, COLOR_LITERAL],
    },
  },
  {
    files: ['src/theme/**', 'src/components/drawings/**'],
    rules: { 'no-restricted-syntax': ['error', FUNCTION_STYLE] },
  },
  ...LAYERS.map((layer, index) =>
    restrictImports(layer, layer, index >= FIRST_PORTABLE_LAYER ? [NATIVE_MODULES] : []),
  ),
  restrictImports('features', 'features', [SIBLING_FEATURES]),
  restrictImports('components/common', 'components', [DATA_ACCESS]),
  restrictImports('services/native', 'services', []),
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      'no-empty-pattern': 'off',
    },
  },
]);

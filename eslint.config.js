const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');
const jest = require('eslint-plugin-jest');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');

const UI_LAYERS = ['components', 'context', 'hooks', 'navigation', 'screens'];

function forbidImports(targetLayers, importedLayers) {
  const getPath = (layer) => `./src/${layer}`;
  return { target: targetLayers.map(getPath), from: importedLayers.map(getPath) };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'coverage', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    plugins: { 'react-native': reactNative },
    rules: {
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/no-unresolved': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    plugins: { i18next },
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto'],
      'no-restricted-imports': ['error', { name: 'react-native', importNames: ['Platform'] }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no Array.prototype.toSorted.' },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'aria-label',
              'caption',
              'footnote',
              'label',
              'message',
              'placeholder',
              'subtitle',
              'title',
            ],
          },
          callees: { exclude: ['t', 'format.*', 'isItemLocked'] },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.js'], from: ['./dev', './tests'] },
            { target: './src/domain', from: './src', except: ['./domain'] },
            { target: './src/domain', from: './node_modules', except: ['./moment', './papaparse'] },
            forbidImports(['store', 'sync', 'services', 'i18n'], UI_LAYERS),
            forbidImports([...UI_LAYERS, 'store', 'sync'], ['services']),
            forbidImports(['components'], ['screens']),
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/styles/**', 'src/components/artwork/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colour literals belong in src/styles or src/components/artwork.',
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'scripts/**', 'tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['tests/unit/**', 'tests/integration/**'],
    extends: [jest.configs['flat/recommended']],
  },
]);

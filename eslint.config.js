const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');
const jest = require('eslint-plugin-jest');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');

// The directories of src that each directory may import, in addition to itself.
const LAYER_IMPORTS = {
  utils: [],
  styles: [],
  domain: [],
  i18n: ['domain'],
  presenters: ['domain', 'utils'],
  services: ['domain'],
  store: ['domain', 'utils'],
  sync: ['domain', 'utils', 'i18n', 'presenters', 'store'],
  context: ['domain', 'styles', 'i18n', 'store'],
  hooks: ['domain', 'styles', 'store', 'context'],
  components: ['domain', 'styles', 'i18n', 'presenters', 'store', 'context', 'hooks'],
  screens: ['domain', 'styles', 'i18n', 'presenters', 'store', 'context', 'hooks', 'components'],
  navigation: ['domain', 'styles', 'store', 'context', 'hooks', 'components', 'screens'],
};

const layerZones = Object.entries(LAYER_IMPORTS).map(([layer, importedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...importedLayers].map((name) => `./${name}`),
}));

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
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Platform'] },
        {
          name: 'victory-native',
          message: 'Its index bundles every chart. Import from lib/components.',
        },
      ],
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
            { target: './src/domain', from: './node_modules', except: ['./moment'] },
            ...layerZones,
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
    files: ['**/*.config.js', 'plugins/**', 'scripts/**', 'tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['tests/unit/**', 'tests/integration/**'],
    extends: [jest.configs['flat/recommended']],
  },
]);

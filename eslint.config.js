const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// What each directory of src/ may import, beside itself, constants and utils.
const ALLOWED_IMPORTS = {
  constants: [],
  utils: [],
  config: [],
  api: [],
  data: ['api/generated'],
  services: ['api', 'config', 'data'],
  context: ['services', 'components'],
  hooks: ['api', 'services', 'context', 'data'],
  components: [],
  screens: ['hooks', 'context', 'components', 'data'],
  navigation: ['screens', 'context', 'hooks', 'components'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [...new Set([directory, 'constants', 'utils', ...allowedDirectories])].map(
    (name) => `./${name}`,
  ),
}));

const RELEASE_FILES = ['index.js', 'App.js', 'src/**/*.js'];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    'build',
    'playwright-report',
    'test-results',
    'src/api/generated',
  ]),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: RELEASE_FILES,
    ignores: ['**/*.test.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Metro bundles all of it. Import date-fns/<function>.' },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: 'Browser-only behaviour belongs in dev/ and is passed in through services.',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './App.js', './index.js'], from: './dev' }] },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'dev/testing/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['*.config.js', 'bench/**', 'dev/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  {
    // A Playwright fixture must destructure its first argument, and its `use` is not React's.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['server/**/*.js'],
    languageOptions: { globals: { ...globals.browser, ...globals.serviceworker } },
  },
]);

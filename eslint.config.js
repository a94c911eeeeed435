const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const LAYERS = ['app', 'ui', 'state', 'theme', 'core', 'platform', 'server', 'dev', 'tests'];

/** For each product layer, the other layers that it may import. */
const ALLOWED_IMPORTS = {
  app: ['ui'],
  ui: ['state', 'theme', 'core'],
  state: ['core'],
  theme: ['core'],
  core: [],
  platform: ['theme', 'core'],
  server: ['core'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./${layer}`,
  from: LAYERS.filter((other) => other !== layer && !allowedLayers.includes(other)).map(
    (other) => `./${other}`,
  ),
}));

module.exports = defineConfig([
  globalIgnores(['ios/', 'android/', '**/dist/', '**/.expo/', 'dev/public/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./index.ts', './createApp.tsx'], from: './dev' }] },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['tests/**', 'bench/screens/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|@react-native|node:)' }] },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);

import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import layers from './eslint.layers.js';

const ON_HERMES = 'Hermes, the engine on phones, does not have this.';
const missingOnHermes = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'ListFormat', 'PluralRules', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: ON_HERMES }));
const iteratorHelpers = {
  selector:
    'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.callee.object.name="Object"])',
  message: ON_HERMES,
};

export default defineConfig([
  globalIgnores(['frontend/dist*/', 'data*/', 'test-results/', '**/.expo/']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['frontend/src/**', 'rules/src/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/tests/**'], languageOptions: { globals: globals.jest } },
  // Playwright's fixtures call a function named `use`, which is no React hook.
  { ignores: ['frontend/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['frontend/src/**', 'rules/src/**'],
    rules: {
      'no-restricted-properties': ['error', ...missingOnHermes],
      'no-restricted-syntax': ['error', iteratorHelpers],
    },
  },
  layers,
]);

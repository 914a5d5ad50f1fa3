import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { configs as typescriptConfigs } from 'typescript-eslint';

function forbidImports(files, workspaces) {
  const group = workspaces.flatMap(name => [`@upwell/${name}`, `**/../${name}/**`]);
  const message = 'Product code imports only its own workspace and @upwell/contract.';
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/dist-native',
    '**/.expo',
    '**/test-results',
    '**/playwright-report',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptConfigs.strict],
    settings: {
      // Otherwise the search for cycles parses every dependency.
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { conditionNames: ['upwell-source', 'import', 'default'] } },
    },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // The compiler checks these.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  forbidImports(['contract/src/**'], ['app', 'server', 'dev', 'test', 'bench']),
  forbidImports(['server/src/**'], ['app', 'dev', 'test', 'bench']),
  forbidImports(['app/src/**', 'app/*.{ts,tsx}'], ['server', 'dev', 'test', 'bench']),
);

import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/**', 'client/test/**'];
const tooling = ['**/dev/**', '**/test/**', '**/bench/**'];

function layer(folder, forbidden) {
  const patterns = [{ group: [...tooling, ...forbidden], message: 'See docs/architecture.md.' }];
  return {
    files: [`${folder}/src/**`],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/dist-phones', '**/.expo', '**/expo-env.d.ts', 'test-results']),
  {
    files: ['client/**/*.{js,ts,tsx}'],
    extends: [expo],
    // The compiler already resolves every import, and far faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-nested-ternary': 'error',
    },
  },
  layer('domain', ['@aplomb/*', 'node:*', 'react', 'react-*', 'express', 'pg', 'kysely']),
  layer('server', ['@aplomb/client', '**/client/**']),
  layer('client', ['@aplomb/server', '**/server/**', '**/trades/catalogue/**']),
);

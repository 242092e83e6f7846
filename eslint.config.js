const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const pageZones = readdirSync('src/pages').map((pageName) => ({
  target: `./src/pages/${pageName}`,
  from: './src/pages',
  except: [`./${pageName}`],
  message: 'Move code that several pages use to src/components or src/hooks.',
}));

const hermesMessage = 'Hermes lacks this built-in, although Node has it.';

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'android', 'ios', 'src/api/generatedApi.ts'] },
  expoConfig,
  { files: ['dev/testing/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
  { rules: { 'no-nested-ternary': 'error', 'no-empty': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'e2e/**', 'dev/testing/**', 'dev/bench/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.tsx'], from: ['./dev', './e2e', './server'] },
            { target: ['./src/!(infrastructure)/**', './src/*'], from: './src/infrastructure/**' },
            {
              target: ['./src/domain', './src/outbox'],
              from: [
                './src/components',
                './src/hooks',
                './src/pages',
                './src/redux',
                './src/routes',
              ],
            },
            ...pageZones,
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'iconsax-react-nativejs', allowTypeImports: true, message: 'Use <Icon>.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: hermesMessage },
        { property: 'groupBy', message: hermesMessage },
        { object: 'Intl', property: 'PluralRules', message: hermesMessage },
        { object: 'Intl', property: 'RelativeTimeFormat', message: hermesMessage },
        { object: 'AbortSignal', message: hermesMessage },
      ],
      'no-restricted-globals': ['error', { name: 'crypto', message: hermesMessage }],
    },
  },
  {
    files: ['src/domain/**', 'src/outbox/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-navigation/*', '@reduxjs/*', 'expo*'] },
      ],
    },
  },
]);

import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import globals from 'globals';
import typescript from 'typescript-eslint';

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const noServer = { group: ['@hct/server*', '**/server/src/**'], message: 'The app reaches the server over HTTP.' };
const noScreens = { group: ['**/screens/**'], message: 'Only navigation imports screens.' };
const noNetwork = { group: ['axios'], message: 'Only src/sync touches the network.' };

export default typescript.config(
  { ignores: ['**/dist/', 'data/', '**/.cache/', '**/test-results/', 'app/ios/', 'app/android/'] },
  js.configs.recommended,
  {
    files: ['app/**/*.{ts,tsx}'],
    extends: [reactNative.filter(({ plugins }) => !plugins?.['ft-flow'] && !plugins?.['@typescript-eslint'])],
    rules: { 'react/react-in-jsx-scope': 'off', curly: 'off', 'no-void': 'off', 'no-shadow': 'off' },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      eqeqeq: ['error', 'smart'],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: ['**/*.test.ts', '**/testing/**'],
    rules: {
      ...forbid({ group: ['node:*', 'react*', '@hct/*'], message: 'domain holds pure rules.' }),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take ids as arguments.' },
      ],
    },
  },
  { files: ['server/**/*.ts'], rules: forbid({ group: ['@hct/app*', '**/app/src/**'], message: 'Use domain.' }) },
  { files: ['app/src/**/*.{ts,tsx}'], rules: forbid(noServer, noScreens, noNetwork) },
  { files: ['app/src/sync/**'], rules: forbid(noServer, noScreens) },
  { files: ['app/src/navigation/**'], rules: forbid(noServer, noNetwork) },
  {
    files: ['app/src/screens/**'],
    rules: forbid(noServer, noScreens, noNetwork, { regex: '^\\.\\./[A-Z]', message: 'Screens never import screens.' }),
  },
);

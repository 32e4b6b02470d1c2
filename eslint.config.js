import javascript from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'test/**'];
const NODE_MODULES = ['node:*'];
const REACT_MODULES = ['react', 'react-*', 'expo', 'expo-*'];
const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'localStorage',
  'WebAssembly',
  'crypto',
];
/** The preview and Jest have them, so no test would fail. */
const PROPERTIES_THAT_HERMES_LACKS = [
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Array', property: 'fromAsync' },
  { property: 'toSorted' },
];

/** The workspaces that each workspace may import. */
const ALLOWED_WORKSPACES = {
  engine: [],
  pages: ['engine'],
  mobile: ['engine'],
  server: ['engine'],
  cli: ['engine', 'pages'],
};
const WORKSPACES = [...Object.keys(ALLOWED_WORKSPACES), 'dev', 'test'];

function restrictImports(workspace, forbiddenModules = []) {
  const forbiddenNames = WORKSPACES.filter(
    (name) => name !== workspace && !ALLOWED_WORKSPACES[workspace].includes(name),
  ).join('|');
  const patterns = [
    {
      regex: `^(@glowsmith/|(\\.\\./)+)(${forbiddenNames})(/|$)`,
      message: `${workspace}/ may import only: ${ALLOWED_WORKSPACES[workspace].join(', ') || 'itself'}.`,
    },
    ...forbiddenModules.map((name) => ({
      regex: `^${name.replace('*', '.*')}$`,
      message: `This module is not available where ${workspace}/ runs.`,
    })),
  ];
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/generated/', '**/test-results/', 'dev/public/']),
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    extends: [expoConfig],
    // The type checker resolves imports, and does so much faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'no-unresolved',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((name) => [`import/${name}`, 'off']),
    ),
  },
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{mobile,engine}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', ...BROWSER_GLOBALS],
      'no-restricted-properties': ['error', ...PROPERTIES_THAT_HERMES_LACKS],
    },
  },
  {
    // `deferComponent` takes an inline `require`, which evaluates a module on first use.
    files: [
      'mobile/src/navigation/routes/*.ts',
      'mobile/src/views/logic/{LogicTab,BlocksView}.tsx',
    ],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports('engine', [...NODE_MODULES, ...REACT_MODULES]),
  restrictImports('mobile', NODE_MODULES),
  restrictImports('pages', REACT_MODULES),
  restrictImports('server', REACT_MODULES),
  restrictImports('cli', REACT_MODULES),
]);

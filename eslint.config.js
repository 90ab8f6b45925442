import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import * as messages from './scripts/messages/lint-rules.js';

const tests = [
  '**/*.spec.{ts,tsx}',
  '**/testing/**',
  'e2e/**',
  'backend/system/**',
];

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

/** The app's folders, top first. None may import from one above it. */
const APP_LAYERS = [
  ['screens', 'navigation'],
  ['components'],
  ['push'],
  ['api'],
  ['session'],
  ['drawing'],
  ['platform'],
  ['feedback', 'theme'],
  ['offline'],
];
/** What lies beneath the screens. The rest of navigation/ mounts them. */
const NAVIGATION_FOR_SCREENS = ['hooks.ts', 'types.ts', 'routes.ts'];

const inApp = (path) => `frontend/src/${path}`;
const appBorders = [
  ...APP_LAYERS.slice(1).map((layer, above) => ({
    target: layer.map(inApp),
    from: APP_LAYERS.slice(0, above + 1)
      .flat()
      .map(inApp),
  })),
  {
    target: inApp('screens'),
    from: inApp('navigation'),
    except: NAVIGATION_FOR_SCREENS,
  },
  {
    target: NAVIGATION_FOR_SCREENS.map((path) => inApp(`navigation/${path}`)),
    from: inApp('screens'),
  },
].map((zone) => ({ ...zone, message: 'Imports run one way: see APP_LAYERS.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/dist-native/', '**/.expo/', '**/.wireit/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['{core,backend,frontend}/src/**/*.{ts,tsx}', 'bench/**/*.ts'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: ['core/src/**'],
    ignores: tests,
    rules: {
      ...forbidImports(
        ['node:*', '@nestjs/*', 'react', 'react-native', 'expo*'],
        'core is pure: no I/O and no framework.',
      ),
    },
  },
  {
    files: ['{core,backend}/src/**'],
    ignores: [...tests, 'backend/src/clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the time from the clock that is passed in.',
        },
      ],
    },
  },
  {
    files: ['backend/src/**'],
    ignores: ['backend/src/db/**', ...tests],
    rules: forbidImports(
      ['drizzle-orm', 'postgres', '@electric-sql/*'],
      'Only db/ talks to the database.',
    ),
  },
  {
    files: ['backend/src/db/**'],
    ignores: tests,
    rules: forbidImports(
      ['@nestjs/*', '**/*.controller.ts', '**/*.service.ts'],
      'db/ knows nothing of the layers above it.',
    ),
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['frontend/src/{screens,components}/**'],
    ignores: tests,
    rules: forbidImports(
      ['axios', 'socket.io-client', '**/offline/http'],
      'Screens reach the server through the hooks in api/.',
    ),
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: tests,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx'] }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['frontend/src/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: appBorders },
      ],
    },
  },
  {
    files: ['{core,backend,frontend}/src/**/*.{ts,tsx}'],
    ignores: [
      ...tests,
      // For whoever runs the server.
      'backend/src/*.ts',
      'backend/src/{backups,cli,db}/**',
      'backend/src/**/{openapi,unknown-proxy,ledger-check,relay-check,mailer}.ts',
      'core/src/ledger/audit.ts',
      // Formats, keys and class names.
      'core/src/splitwise/{categories,known-rows,write-file}.ts',
      'core/src/amounts/currency.ts',
      'backend/src/notices/mail-tokens.ts',
      'frontend/src/offline/upgrades/**',
      'frontend/src/drawing/elements.web.tsx',
    ],
    plugins: { messages },
    rules: {
      'messages/no-bare-text': 'error',
      'messages/translate-when-shown': 'error',
    },
  },
  {
    files: ['frontend/scripts/**', 'scripts/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['frontend/public/*.js'],
    languageOptions: { globals: globals.serviceworker },
  },
  {
    files: ['frontend/{,plugins/}*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);

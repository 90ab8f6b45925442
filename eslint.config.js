import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const tests = [
  '**/*.spec.{ts,tsx}',
  '**/testing/**',
  'e2e/**',
  'backend/system/**',
];

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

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
    files: ['frontend/*.js'],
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

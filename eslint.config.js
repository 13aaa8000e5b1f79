import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**']
const UI_RUNTIME = ['react', 'react-*', '@react-native*/*', 'expo', 'expo-*', '@expo/*']
const OTHER_WORKSPACE_BY_PATH = [
  '**/apps/**',
  '**/packages/**',
  '**/../{domain,offline,server,mobile}/src/**',
]

/** Imports run one way: mobile → offline → domain ← server. */
const forbidImports = (files, group, exempt = []) => ({
  files,
  ignores: [...TESTS, ...exempt],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [...group, ...OTHER_WORKSPACE_BY_PATH],
            message: 'See "Layers" in docs/architecture.md.',
          },
        ],
      },
    ],
  },
})

const SERVER_FORBIDS = ['@mcr/mobile', '@mcr/offline', ...UI_RUNTIME]
const MOBILE_FORBIDS = ['@mcr/server', 'node:*', '@react-navigation/*']

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', '.data', 'test-results']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-restricted-syntax': [
        'error',
        { selector: 'TSEnumDeclaration', message: 'Use a string union.' },
      ],
    },
  },
  { files: ['apps/mobile/{app,src}/**'], ...reactHooks.configs.flat.recommended },
  {
    // Metro, Babel, Jest and Expo's config plugins load these as CommonJS.
    files: ['apps/mobile/**/*.js', 'apps/mobile/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
    },
  },
  forbidImports(['packages/domain/src/**'], ['@mcr/*', 'node:*', 'axios', ...UI_RUNTIME]),
  forbidImports(
    ['packages/offline/src/**'],
    ['@mcr/mobile', '@mcr/server', 'node:*', ...UI_RUNTIME],
  ),
  forbidImports(['apps/server/src/**'], SERVER_FORBIDS),
  // Routes call the rules too, so only `cli` may know of a terminal.
  forbidImports(
    ['apps/server/src/**'],
    [...SERVER_FORBIDS, '**/cli/**', 'commander', 'node:readline*', 'node:tty'],
    ['apps/server/src/cli/**'],
  ),
  forbidImports(['apps/mobile/{app,src}/**'], MOBILE_FORBIDS),
  forbidImports(
    ['apps/mobile/src/components/ui/**'],
    [...MOBILE_FORBIDS, '@mcr/*', '@/components/features/**', '@/services/**', '@/stores/**'],
  ),
)

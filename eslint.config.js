import expo from 'eslint-config-expo/flat.js'
import { defineConfig } from 'eslint/config'
import typescript from 'typescript-eslint'

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'app/testing/**']

const NATIVE_MODULES = {
  regex:
    '^(expo-(clipboard|constants|crypto|document-picker|file-system|keep-awake|localization|print|secure-store|sharing)|@react-native-(async-storage|community)/.*)$',
  message: 'Use its wrapper in src/device or src/storage, which has a web twin.',
}
const UNTHEMED = {
  name: 'react-native',
  importNames: ['Alert', 'Text', 'TextInput'],
  message: 'Use the kit in src/ui.',
}
const FEATURES = {
  regex: '^\\.\\./(?!(ui|theme|storage|time)/)',
  message: 'The kit and the theme know no feature.',
}
const RAW_CALLS = [
  {
    name: '@tanstack/react-query',
    allowTypeImports: true,
    message: 'Use useRead, useWrite or useTask.',
  },
  { name: '@classround/core', importNames: ['createApi'], message: 'Use useRead or useWrite.' },
]
const CONNECTION = {
  regex: '/SessionProvider$',
  importNames: ['useConnection'],
  message: 'Use useRead or useWrite.',
}
const restrictImports = (options) => ({ 'no-restricted-imports': ['error', options] })

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'app/android', 'app/ios', 'test-results'] },
  { files: ['app/**'], extends: [expo], rules: { 'import/no-unresolved': 'off' } },
  { files: ['**/*.{ts,tsx}'], ignores: ['app/**'], extends: [typescript.configs.recommended] },
  { files: ['app/**/*.js'], languageOptions: { globals: { __dirname: false, __filename: false } } },
  { linterOptions: { reportUnusedDisableDirectives: 'error' }, rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      ...restrictImports({ patterns: ['node:*', 'react', 'react-*'] }),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take the randomness as an argument.' },
      ],
    },
  },
  {
    files: ['server/src/**'],
    ignores: [...TESTS, 'server/src/{participation,db}/**'],
    rules: {
      ...restrictImports({ patterns: [{ regex: '/participation/', message: 'Use its index.' }] }),
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression > Literal[value=/^(participants|giver_ledger)$/]',
          message: 'Only src/participation touches this table.',
        },
      ],
    },
  },
  {
    files: ['app/src/api/**'],
    ignores: TESTS,
    rules: restrictImports({ paths: [UNTHEMED], patterns: [NATIVE_MODULES] }),
  },
  {
    files: ['app/src/**'],
    ignores: [...TESTS, 'app/src/{api,device,storage,ui,theme}/**'],
    rules: restrictImports({
      paths: [UNTHEMED, ...RAW_CALLS],
      patterns: [NATIVE_MODULES, CONNECTION],
    }),
  },
  {
    files: ['app/src/{ui,theme}/**'],
    ignores: TESTS,
    rules: restrictImports({ patterns: [NATIVE_MODULES, FEATURES] }),
  },
  {
    files: ['app/src/{device,storage}/**'],
    ignores: TESTS,
    rules: restrictImports({
      patterns: [{ regex: '^\\.\\./(?!(device|storage)/)', message: 'Wrappers draw nothing.' }],
    }),
  },
  {
    files: ['app/src/**'],
    ignores: [...TESTS, 'app/src/theme/**', 'app/src/api/transport.ts'],
    rules: {
      'no-restricted-globals': ['error', { name: 'fetch', message: 'Use src/api.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
)

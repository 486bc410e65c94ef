import js from '@eslint/js'
import jest from 'eslint-plugin-jest'
import playwright from 'eslint-plugin-playwright'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const JEST_FILES = ['test/**', '**/*.test.{ts,tsx}']

/** Helpers that fail their test: a capture checks accessibility. */
const E2E_ASSERTIONS = ['capture', 'captureBackOffice', 'waitForPlayback']

const BUNDLE_SIZE_PATHS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: "Import each icon from 'lucide-react-native/icons/<name>'.",
  },
  { name: 'moment', message: 'Use src/global/dates.' },
  { name: 'moment-timezone', message: 'Use src/global/dates.' },
  { name: 'zod', message: "Import 'zod/v3', which bundles no locales." },
]

const DEV_CODE_PATTERN = {
  regex: '^(\\.\\./)+(dev|e2e|test)(/|$)|^react-(dom|native-web)',
  message: 'The release must build without dev/, e2e/, test/ and the browser preview.',
}

const NATIVE_CODE_PATTERN = {
  regex: [
    '^\\.+/(.+/)?native(/|$)',
    '^@(notifee|react-native-community|react-native-firebase|sayem314)/',
    '^react-native-(bootsplash|calendar-events|device-info|haptic-feedback|keychain|localize)',
    '^react-native-(nitro|share|video|view-shot|vision-camera)',
  ].join('|'),
  message: 'Phone capabilities reach shared code only through useServices().',
}

function restrictImports(patterns) {
  return ['error', { paths: BUNDLE_SIZE_PATHS, patterns }]
}

export default defineConfig(
  globalIgnores([
    'android',
    'build',
    'coverage',
    'ios',
    'playwright-report',
    'server/.venv',
    'src/api/generated.ts',
    'test-results',
  ]),
  js.configs.recommended,
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.strict] },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: JEST_FILES,
    extends: [tseslint.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'tsconfig.tools.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': restrictImports([
        DEV_CODE_PATTERN,
        NATIVE_CODE_PATTERN,
      ]),
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'src/ has no browser branch.' },
      ],
    },
  },
  {
    files: ['src/native/**'],
    rules: { '@typescript-eslint/no-restricted-imports': restrictImports([DEV_CODE_PATTERN]) },
  },
  { files: JEST_FILES, extends: [jest.configs['flat/recommended']] },
  {
    files: ['e2e/**'],
    extends: [playwright.configs['flat/recommended']],
    rules: { 'playwright/expect-expect': ['error', { assertFunctionNames: E2E_ASSERTIONS }] },
  },
  { files: ['*.{js,mjs}', 'scripts/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['server/lentur/back_office/static/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
)

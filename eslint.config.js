const { defineConfig } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/**']
const TOOL_FILES = ['*.config.{js,ts}', 'dev/**', 'plugins/**', 'scripts/**']

const PLATFORM_PACKAGES = [
  'react',
  'react-*',
  'expo',
  'expo-*',
  '@react-*',
  '@react-*/*',
  'zustand',
]

/** The directories that each layer must not import. */
const FORBIDDEN_IMPORTS = {
  app: [],
  components: ['app'],
  hooks: ['app', 'components'],
  store: ['app', 'components', 'hooks'],
  services: ['app', 'components', 'hooks', 'store', 'reports'],
  sync: ['app', 'components', 'hooks', 'store', 'reports'],
  reports: ['app', 'components', 'hooks', 'store', 'sync'],
  domain: ['app', 'components', 'hooks', 'store', 'sync', 'reports', 'services', 'constants'],
  constants: ['app', 'components', 'hooks', 'store', 'sync', 'reports', 'services'],
}
const PURE_LAYERS = ['domain', 'sync', 'reports']

function createLayerConfig([layer, forbiddenLayers]) {
  const directories = [...forbiddenLayers, 'dev', 'test', 'services/native']
  const patterns = [
    {
      regex: `^(@/|(\\.\\./)+)(${directories.join('|')})/`,
      message: `${layer}/ must not import this layer.`,
    },
  ]
  if (PURE_LAYERS.includes(layer))
    patterns.push({ group: PLATFORM_PACKAGES, message: `${layer}/ must stay pure TypeScript.` })
  const paths = [
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'Import lucide-react-native/icons/<name>.',
    },
    { name: 'zod', message: 'Import zod/v3, which is a fifth of the size.' },
  ]
  return {
    files: [`${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  }
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'screenshots/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'EventSource',
        '__DEV__',
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-namespace': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  ...Object.entries(FORBIDDEN_IMPORTS).map(createLayerConfig),
  {
    ignores: ['constants/**', ...TEST_FILES, ...TOOL_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Define colours in constants/.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(it|test|describe)$/][property.name=/^(skip|only|todo|fixme)$/]',
          message: 'Every test must run.',
        },
        {
          selector: 'CallExpression[callee.name=/^(xit|xtest|xdescribe|fit|fdescribe)$/]',
          message: 'Every test must run.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
])

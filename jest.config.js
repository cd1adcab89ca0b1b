const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  'd3-',
  'internmap',
]

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro resolves this to its source too. The worklets plugin misses the CommonJS build's gestures.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  // d3 resolves to .mjs files, which the presets' transform patterns do not match.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
}

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/services/native/**/*.test.ts'],
    setupFiles: ['<rootDir>/test/setupNativeMocks.ts'],
    fakeTimers: { enableGlobally: true },
  }
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/services/native/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
}

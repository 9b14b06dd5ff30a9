const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gluestack-',
  '@legendapp',
  'standard-navigation',
  'unicode-case-folding',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

const PLATFORM_TESTS = ['<rootDir>/test/screens/', '<rootDir>/test/services/platform/'];

function createPlatformProject(platform) {
  // Metro's caller, which turns React Compiler on as `experiments.reactCompiler` does in a build.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: PLATFORM_TESTS.map((directory) => `${directory}**/*.test.{ts,tsx}`),
    transform: {
      '^(?!.*/node_modules/).*/(src/.+|App)\\.tsx?$': ['babel-jest', { caller }],
      '\\.mjs$': 'babel-jest',
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeMocks.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: PLATFORM_TESTS,
      transform: { '\\.(m?js|ts)$': 'babel-jest' },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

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
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
};

const PLATFORM_TESTS = ['<rootDir>/test/screens/', '<rootDir>/test/services/platform/'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: PLATFORM_TESTS.map((directory) => `${directory}**/*.test.{ts,tsx}`),
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: sharedConfig.transformIgnorePatterns,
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
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: PLATFORM_TESTS,
      transform: { '\\.(m?js|ts)$': 'babel-jest' },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

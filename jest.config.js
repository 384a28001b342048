const expoPreset = require('jest-expo/jest-preset');

// These directories test code that imports no React Native module.
const PLATFORM_INDEPENDENT_TESTS =
  '/__tests__/(content|dev|domain|scripts|storage)/';

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/__tests__'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [PLATFORM_INDEPENDENT_TESTS],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: expoPreset.transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each whole-App test file leaves its modules in the worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/__tests__'],
      testRegex: `${PLATFORM_INDEPENDENT_TESTS}.*\\.test\\.ts$`,
      setupFilesAfterEnv: ['<rootDir>/test/seedRandom.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};

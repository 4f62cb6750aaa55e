// Without this, Expo swaps in its own fetch, under which axios resolves with no status.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function project(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
  };
}

const screens = '<rootDir>/test/app/**/*.test.{ts,tsx}';
const units = '<rootDir>/src/**/*.test.{ts,tsx}';
const adapters = '<rootDir>/src/device/**/*.test.{ts,tsx}';

module.exports = {
  projects: [project('ios', [screens, units]), project('android', [screens, adapters])],
  testTimeout: 60_000,
};

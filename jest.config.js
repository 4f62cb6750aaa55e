const { availableParallelism } = require('node:os');

// Without this, Expo swaps in its own fetch, under which axios resolves with no status.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// The tests unmount the app themselves, also in mid-test, to stand for its being killed.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

function project(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The preset would pick the build for browsers, which only throws.
      '^ws$': require.resolve('ws'),
    },
    setupFiles: ['./test/support/jest-setup.ts'],
  };
}

const screens = '<rootDir>/test/app/**/*.test.{ts,tsx}';
const units = '<rootDir>/src/**/*.test.{ts,tsx}';
const adapters = '<rootDir>/src/device/**/*.test.{ts,tsx}';

module.exports = {
  projects: [project('ios', [screens, units]), project('android', [screens, adapters])],
  globalSetup: './test/support/jest-start.cjs',
  globalTeardown: './test/support/jest-stop.cjs',
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 60_000,
};

import { defineConfig } from 'vitest/config';

import usual from './vitest.config.mts';

export default defineConfig({
  ...usual,
  test: {
    ...usual.test,
    include: ['test/slow/*.test.ts'],
    testTimeout: 240_000,
    hookTimeout: 120_000,
  },
});

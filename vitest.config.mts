import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['{contract,server,dev}/**/*.test.ts', 'test/{browser,server,stores}/*.test.ts'],
    globalSetup: 'test/support/require-database.ts',
    expect: { poll: { timeout: 15_000, interval: 25 } },
    // Each worker runs servers of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});

import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['{contract,server,dev}/**/*.test.ts', 'test/browser/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{server,contract,scripts}/test/**/*.test.ts'],
    globalSetup: 'server/test/support/globalSetup.ts',
    testTimeout: 120_000,
    hookTimeout: 180_000,
    // A zone far from Japan's shows any rule that leans on the machine's own.
    env: { TZ: 'America/Los_Angeles' },
  },
});

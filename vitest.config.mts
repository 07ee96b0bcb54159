import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'node',
          include: ['tests/{core,state,server,dev}/**/*.test.ts'],
          setupFiles: ['tests/support/seedPropertyTests.ts'],
          testTimeout: 30_000,
          hookTimeout: 180_000,
        },
      },
      { test: { name: 'release', include: ['tests/release/*.test.ts'], testTimeout: 120_000, hookTimeout: 900_000 } },
    ],
  },
});

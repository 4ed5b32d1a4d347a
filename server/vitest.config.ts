import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each test file opens its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/**/*.test.ts'],
          exclude: ['test/external/**'],
          globalSetup: 'test/support/global-setup.ts',
        },
      },
      { extends: true, test: { name: 'external', include: ['test/external/**/*.test.ts'] } },
    ],
  },
});

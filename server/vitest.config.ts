import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    maxWorkers: 2,
    // Each file has its own database and app, so files can share a worker's loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'api',
          include: ['test/**/*.test.ts'],
          exclude: ['test/system/**'],
          globalSetup: 'test/support/createTemplateDatabase.ts',
        },
      },
      {
        extends: true,
        test: {name: 'system', include: ['test/system/**/*.test.ts'], testTimeout: 600_000},
      },
    ],
  },
});

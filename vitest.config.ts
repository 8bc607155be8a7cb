import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server}/src/**/*.test.ts', '{test,dev}/**/*.test.ts'],
    // Each API test file holds its own database and connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

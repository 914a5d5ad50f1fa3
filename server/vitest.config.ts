import { defineConfig } from 'vitest/config';

const resolve = { conditions: ['upwell-source', 'node'] };

export default defineConfig({
  ssr: { resolve },
  // The global setup runs in this environment.
  environments: { __vitest__: { resolve } },
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Each server holds up to 16 of PostgreSQL's default 100 connections.
    maxWorkers: 2,
    // Suites share no module state, and loading Nest and TypeORM takes seconds.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});

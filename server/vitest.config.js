import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// More workers could exceed PostgreSQL's default limit of 100 connections.
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    reporters: [['minimal', { silent: false }]],
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    // Loading the libraries takes longer than most test files, so each worker does it only once.
    isolate: false,
    globalSetup: 'test/support/createWorkerDatabases.ts',
    setupFiles: 'test/support/resetModules.ts',
    // These tests never crash PostgreSQL, so a commit need not wait for the disk.
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000, interval: 20 } },
  },
});

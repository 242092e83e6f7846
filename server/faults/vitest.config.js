import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['faults/*.test.ts'],
    reporters: ['verbose'],
    // A scenario may wait 3 minutes for the release of an abandoned email job.
    testTimeout: 600_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 300_000, interval: 50 } },
  },
});

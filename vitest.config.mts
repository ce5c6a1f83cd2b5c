import { defineConfig } from 'vitest/config';

const onStack = 'test/**/*.stack.test.ts';

export default defineConfig({
  test: {
    // Each file gets a new worker, and a thread starts faster than a process.
    pool: 'threads',
    // The Functions emulator starts a process for each concurrent call.
    maxConcurrency: 2,
    // Nearly every file imports zod, which is a hundred modules unless it is bundled.
    deps: { optimizer: { ssr: { enabled: true, include: ['zod'] } } },
    setupFiles: ['test/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['test/**/*.test.ts'], exclude: [onStack, 'test/app/**'] },
      },
      // A test of a race condition sets `retry: 0`, since a retry would hide its failure.
      { extends: true, test: { name: 'stack', include: [onStack], retry: 1 } },
    ],
  },
});

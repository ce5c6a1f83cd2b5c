import { defineConfig } from 'vitest/config';

const onStack = 'test/**/*.stack.test.ts';

export default defineConfig({
  test: {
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

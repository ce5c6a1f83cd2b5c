import { defineConfig } from 'vitest/config';

const onStack = 'test/**/*.stack.test.ts';

export default defineConfig({
  test: {
    pool: 'threads',
    // A worker loads the Firebase SDKs once for all its files. `isolateFile.ts` separates them.
    isolate: false,
    // This logger captures `console` as it loads, so it must reload after each file's spies.
    server: { deps: { inline: [/firebase-functions.*\/logger\//] } },
    // Tests on the stack run against real timeouts, so few of them may compete for the CPU.
    maxConcurrency: 2,
    setupFiles: ['test/seed.ts', 'test/isolateFile.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 40_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['test/**/*.test.ts'],
          exclude: [onStack, 'test/{app,phone}/**'],
        },
      },
      { extends: true, test: { name: 'stack', include: [onStack] } },
    ],
  },
});

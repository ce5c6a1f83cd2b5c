import { defineConfig } from 'vitest/config';

const onStack = 'test/**/*.stack.test.ts';

export default defineConfig({
  test: {
    pool: 'threads',
    // A worker loads the Firebase SDKs once for all its files. `isolateFile.ts` separates them.
    isolate: false,
    // This logger captures `console` as it loads, so it must reload after each file's spies.
    server: { deps: { inline: [/firebase-functions.*\/logger\//] } },
    // The Functions emulator starts a process for each concurrent call.
    maxConcurrency: 2,
    setupFiles: ['test/seed.ts', 'test/isolateFile.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['test/**/*.test.ts'], exclude: [onStack, 'test/app/**'] },
      },
      { extends: true, test: { name: 'stack', include: [onStack] } },
    ],
  },
});

import { defineConfig } from '@playwright/test';
import { urlOf } from './dev/stack/address';
import { inStackFolder } from './dev/stack/folders';
import { testStack } from './test/support/address';
import { chromiumOptions, PHONE_SCREEN } from './test/support/chromium';

const SLOW = /@slow/;

/** These mostly wait for the server's polls, so they run one at a time beside CPU-bound tests. */
const RIDE_SPEC_PATTERN = /(ondc|ride)\.spec/;

/** A test's page closes before V8's optimising compilers recover their own CPU time. */
const V8_FLAGS = '--js-flags=--no-turbofan --no-maglev --single-threaded-gc';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: inStackFolder(testStack, 'playwright'),
  fullyParallel: true,
  workers: 5,
  timeout: 120_000,
  reporter: 'list',
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_SCREEN,
    baseURL: urlOf(testStack, 'web'),
    launchOptions: chromiumOptions([V8_FLAGS]),
    // Animations in a software-rendered browser take CPU time from the concurrent tests.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  // Slow tests mostly wait for real deadlines, so they start first and the others run beside them.
  projects: [
    { name: 'slow', grep: SLOW, timeout: 330_000 },
    { name: 'quick-rides', grepInvert: SLOW, testMatch: RIDE_SPEC_PATTERN, workers: 1 },
    { name: 'quick-screens', grepInvert: SLOW, testIgnore: RIDE_SPEC_PATTERN, workers: 2 },
  ],
});

import { defineConfig } from '@playwright/test';
import { inStackFolder } from '../../dev/stack/folders';
import baseConfig from '../../playwright.config';
import { testStack } from '../support/address';
import type { ScreenshotOptions } from './support/fixtures';

const DESKTOP_SPEC = 'desktopPreview.spec.ts';
const LARGE_PHONE_INSETS = { top: 44, bottom: 20 };

export default defineConfig<ScreenshotOptions>({
  ...baseConfig,
  testDir: '.',
  outputDir: inStackFolder(testStack, 'screenshot-failures'),
  timeout: 300_000,
  workers: 2,
  projects: [
    { name: 'large', testIgnore: DESKTOP_SPEC, use: { safeAreaInsets: LARGE_PHONE_INSETS } },
    {
      name: 'small',
      testIgnore: DESKTOP_SPEC,
      use: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
    },
    {
      name: 'large-text',
      testIgnore: DESKTOP_SPEC,
      use: { safeAreaInsets: LARGE_PHONE_INSETS, fontScale: 2, colorSchemes: ['light'] },
    },
    { name: 'desktop', testMatch: DESKTOP_SPEC, use: { viewport: { width: 1280, height: 800 } } },
  ],
});

import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { test as baseTest, expect } from '../../e2e/support/fixtures';
import { findSeriousViolations } from './accessibility';
import { getScreenshotPath, type ColorScheme } from './paths';

const COLOR_SCHEMES: ColorScheme[] = ['light', 'dark'];

/** Upper bound on the sheet, drawer and map camera animations. */
const ANIMATION_DURATION_MS = 700;

/** Resolves after two animation frames, when the pending render has been painted. */
const waitForPaint = (page: Page): Promise<void> =>
  page.evaluate(
    'new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
  );

/** Playwright's auto-scroll also moves `overflow: hidden` elements, which a user cannot scroll. */
const resetHiddenOverflowScroll = (page: Page): Promise<void> =>
  page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') {
        element.scrollTop = 0;
      }
    }
  });

export interface ScreenshotOptions {
  /** Heights of the status bar and the home indicator, in CSS pixels. */
  safeAreaInsets: { top: number; bottom: number };
}

interface ScreenshotFixtures {
  /** Waits for `expectedText`, then saves a screenshot and runs axe in each colour scheme. */
  captureScreen: (screenName: string, expectedText?: string | RegExp) => Promise<void>;
}

export const test = baseTest.extend<ScreenshotOptions & ScreenshotFixtures>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  page: async ({ page, context, safeAreaInsets }, provideFixture) => {
    const cdpSession = await context.newCDPSession(page);
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await page.addInitScript(axe.source);
    await provideFixture(page);
  },

  captureScreen: async ({ page }, provideFixture, { project }) => {
    await provideFixture(async (screenName, expectedText) => {
      if (expectedText) {
        await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
      }
      await resetHiddenOverflowScroll(page);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForPaint(page);
        await page.screenshot({ path: getScreenshotPath(project.name, colorScheme, screenName) });
        const violations = await findSeriousViolations(page);
        expect.soft(violations, `axe violations on ${screenName} (${colorScheme})`).toEqual([]);
      }
      await page.emulateMedia({ colorScheme: 'light' });
    });
  },
});

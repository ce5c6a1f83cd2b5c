import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { test as baseTest, expect } from '../../e2e/support/fixtures';
import { findSeriousViolations } from './accessibility';
import { emulateFontScale } from './fontScale';
import { getScreenshotPath, type ColorScheme } from './paths';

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
  /** The phone's text size setting, where 2 is 200%. */
  fontScale: number;
  colorSchemes: ColorScheme[];
}

interface ScreenshotFixtures {
  /** Waits for `expectedText`, then saves a screenshot and runs axe in each colour scheme. */
  captureScreen: (screenName: string, expectedText?: string | RegExp) => Promise<void>;
}

export const test = baseTest.extend<ScreenshotOptions & ScreenshotFixtures>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  fontScale: [1, { option: true }],
  colorSchemes: [['light', 'dark'], { option: true }],

  page: async ({ page, context, safeAreaInsets, fontScale }, provideFixture) => {
    const cdpSession = await context.newCDPSession(page);
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    if (fontScale !== 1) await emulateFontScale(page, fontScale);
    await page.addInitScript(axe.source);
    await provideFixture(page);
  },

  captureScreen: async ({ page, colorSchemes }, provideFixture, { project }) => {
    await provideFixture(async (screenName, expectedText) => {
      if (expectedText) {
        await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
      }
      await resetHiddenOverflowScroll(page);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await waitForPaint(page);
        await page.screenshot({ path: getScreenshotPath(project.name, colorScheme, screenName) });
        const violations = await findSeriousViolations(page, colorScheme);
        expect.soft(violations, `axe violations on ${screenName} (${colorScheme})`).toEqual([]);
      }
      await page.emulateMedia({ colorScheme: 'light' });
    });
  },
});

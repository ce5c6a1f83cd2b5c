import type { Locator, Page } from '@playwright/test';
import type axe from 'axe-core';
import type { ColorScheme } from './paths';

const LABEL_IN_NAME_RULE = 'label-content-name-mismatch';

/** The dark theme changes only colours, so it repeats only the colour rules. */
const AXE_OPTIONS: Record<ColorScheme, axe.RunOptions> = {
  light: { resultTypes: ['violations'] },
  dark: { resultTypes: ['violations'], runOnly: ['color-contrast', 'link-in-text-block'] },
};

/** Returns true when a scroll container or the viewport clips part of the element. */
const isPartlyClipped = (locator: Locator): Promise<boolean> =>
  locator.evaluate(
    element =>
      new Promise<boolean>(resolve => {
        new IntersectionObserver((entries, observer) => {
          observer.disconnect();
          resolve(entries.some(entry => entry.intersectionRatio < 1));
        }).observe(element);
      }),
  );

/** Returns one message for each element with an axe violation of serious or critical impact. */
export const findSeriousViolations = async (
  page: Page,
  colorScheme: ColorScheme,
): Promise<string[]> => {
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(${JSON.stringify(AXE_OPTIONS[colorScheme])}).then(results => results.violations)`,
  );
  const messages: string[] = [];
  for (const { id: ruleId, impact, nodes } of violations) {
    if (impact !== 'serious' && impact !== 'critical') continue;
    for (const { target, html } of nodes) {
      // This rule skips clipped text, so it reports a half-visible list row whose label is correct.
      const isFalsePositive =
        ruleId === LABEL_IN_NAME_RULE && (await isPartlyClipped(page.locator(target.join(' '))));
      if (!isFalsePositive) messages.push(`${ruleId}: ${html}`);
    }
  }
  return messages;
};

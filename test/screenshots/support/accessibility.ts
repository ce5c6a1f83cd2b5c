import type { Locator, Page } from '@playwright/test';
import type axe from 'axe-core';

const LABEL_IN_NAME_RULE = 'label-content-name-mismatch';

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
export const findSeriousViolations = async (page: Page): Promise<string[]> => {
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run({ resultTypes: ['violations'] }).then(results => results.violations)`,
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

import { expect, type Page } from '@playwright/test';

export const quoteRows = (page: Page) => page.getByTestId('quote');

export const unavailableRows = (page: Page) => page.getByTestId('unavailable');

/** A partner's behaviour: one Mini at this fare, at once. */
export const quoting = (fareMin: number, fareMax = fareMin, offer = {}) => ({
  delayMs: 0,
  quotes: [{ vehicleClass: 'Mini', vehicleKind: 'mini', fareMin, fareMax, etaMin: 4, ...offer }],
});

/** Refresh takes the progress bar's place once every partner has answered. */
export const comparisonEnds = (page: Page) =>
  page.getByRole('button', { name: 'Refresh' }).waitFor();

export const openQuote = async (page: Page, partnerName: string) => {
  await comparisonEnds(page);
  const partnerRow = quoteRows(page).filter({ hasText: partnerName }).first();
  // The list is virtualized, so a row outside the viewport may be absent, or unmount at any time.
  await expect(async () => {
    if (!(await partnerRow.isVisible())) await quoteRows(page).last().scrollIntoViewIfNeeded();
    await partnerRow.scrollIntoViewIfNeeded({ timeout: 2000 });
  }).toPass({ timeout: 30_000 });
  await partnerRow.click();
};

export const openFilters = (page: Page) => page.getByRole('button', { name: /^Filters/ }).click();

export const applyFilter = async (page: Page, name: string) => {
  await openFilters(page);
  await page.getByRole('radio', { name, exact: true }).click();
  await page.getByRole('button', { name: /^(Show \d+ fares?|No fares match)$/ }).click();
};

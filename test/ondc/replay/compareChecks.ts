import { formatFare, type Offer } from '@kitna/core';
import { expect as baseExpect, type Page } from '@playwright/test';
import { quoteRows } from '../../e2e/support/compare';

const expect = baseExpect.configure({ timeout: 30_000 });

export interface ExpectedRow extends Offer {
  partnerName: string;
}

/** Returns the texts in the rows that are truncated, or that extend beyond their row. */
const findClippedTexts = (page: Page): Promise<(string | null)[]> =>
  quoteRows(page).evaluateAll(rows =>
    rows.flatMap(row =>
      [...row.querySelectorAll('[dir=auto]')]
        .filter(
          text =>
            text.scrollWidth > text.clientWidth + 1 ||
            text.scrollHeight > text.clientHeight + 2 ||
            text.getBoundingClientRect().right > row.getBoundingClientRect().right,
        )
        .map(text => text.textContent),
    ),
  );

/** The viewport must be tall enough for the virtualized list to mount every row. */
export const checkQuoteList = async (page: Page, expectedRows: ExpectedRow[]): Promise<void> => {
  const sortedRows = expectedRows.toSorted(
    (a, b) => a.fareMin - b.fareMin || a.fareMax - b.fareMax,
  );
  await expect(quoteRows(page)).toHaveCount(sortedRows.length);
  await expect(quoteRows(page), 'cheapest first').toContainText(sortedRows.map(formatFare));

  const rowTexts = await quoteRows(page).allTextContents();
  const missingRows = sortedRows.filter(row => {
    const parts = [row.partnerName, row.vehicleClass, formatFare(row)];
    return !rowTexts.some(text => parts.every(part => text.includes(part)));
  });
  expect(missingRows, 'offers with no row').toEqual([]);

  const badge = page.getByText('Cheapest', { exact: true });
  await expect(quoteRows(page).locator(badge), 'Cheapest badges').toHaveCount(1);
  await expect(quoteRows(page).first().locator(badge)).toBeVisible();
  expect(await findClippedTexts(page), 'clipped texts').toEqual([]);
};

// npm run replay:ondc -- DIRECTORY
// The stand-in network signs and serves the logged catalogs, and Chromium checks Compare.
import path from 'node:path';
import type { Page } from '@playwright/test';
import { inProject } from '../../../dev/stack/folders';
import { exitWithMessage } from '../../../dev/stack/launch';
import { inChromium } from '../../bench/onScreen';
import { arriveHome } from '../../e2e/support/booking';
import { comparisonEnds } from '../../e2e/support/compare';
import { chooseDrop } from '../../e2e/support/plan';
import { db } from '../../support/admin';
import { createBrowserRider } from '../../support/browserRider';
import { PHONE_SCREEN } from '../../support/chromium';
import { startTestStack } from '../../support/stack';
import { requireDirectoryArgument } from '../directoryArgument';
import { addSeller } from '../sellerControls';
import { checkQuoteList, type ExpectedRow } from './compareChecks';
import { readLoggedSellers, type LoggedSeller } from './loggedSellers';

const OUTPUT_DIRECTORY = inProject('.local/ondc-replay');
const SCREEN_WIDTHS = [390, 320];
const HEADER_HEIGHT = 400;
const MAX_ROW_HEIGHT = 120;

const enableSellers = async (sellers: LoggedSeller[]): Promise<void> => {
  for (const { partnerId, name, subscriberId, version, loggedMessage } of sellers) {
    await addSeller(
      { id: partnerId, name, rideTypes: ['cab', 'auto'] },
      { subscriberId, version, loggedMessage },
    );
  }
  const enabledPartnerIds = sellers.map(seller => seller.partnerId);
  await db.doc('cities/bengaluru').update({ enabledPartnerIds });
};

const checkTab = async (page: Page, tabName: string, rows: ExpectedRow[]): Promise<void> => {
  if (rows.length === 0) return;
  await page.getByRole('tab', { name: tabName }).click();
  for (const width of SCREEN_WIDTHS) {
    await page.setViewportSize({ width, height: HEADER_HEIGHT + rows.length * MAX_ROW_HEIGHT });
    const screenshotPath = path.join(OUTPUT_DIRECTORY, `${tabName.toLowerCase()}-${width}.png`);
    await checkQuoteList(page, rows).finally(() => page.screenshot({ path: screenshotPath }));
    console.log(`${rows.length} fares: ${path.relative(process.cwd(), screenshotPath)}`);
  }
};

const checkCompare = (rows: ExpectedRow[]): Promise<void> =>
  inChromium(async browser => {
    const page = await browser.newPage({ ...PHONE_SCREEN, reducedMotion: 'reduce' });
    await arriveHome(page, await createBrowserRider());
    await chooseDrop(page);
    await comparisonEnds(page);
    const cabRows = rows.filter(row => row.vehicleKind !== 'auto');
    const autoRows = rows.filter(row => row.vehicleKind === 'auto');
    await checkTab(page, 'Cab', cabRows);
    await checkTab(page, 'Auto', autoRows);
  });

const main = async (): Promise<void> => {
  const directory = requireDirectoryArgument('replay:ondc');
  const sellers = readLoggedSellers(directory);
  const rows = sellers.flatMap(({ name, offers }) =>
    offers.map(offer => ({ ...offer, partnerName: name })),
  );
  if (rows.length === 0) throw new Error(`No on_search under ${directory} has a cab or an auto.`);

  console.log(`Replaying ${sellers.length} catalogs. Starting the test stack…`);
  const stack = await startTestStack({ functions: 'single', web: 'export', minify: false });
  try {
    await enableSellers(sellers);
    await checkCompare(rows);
  } finally {
    await stack.stop();
  }
  console.log('All checks passed');
};

// Firebase's clients keep their connections open, so the process would not exit by itself.
main().then(() => process.exit(), exitWithMessage);

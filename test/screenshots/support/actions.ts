import type { Ride } from '@kitna/core';
import type { Page } from '@playwright/test';
import {
  advanceTo,
  arriveHome,
  book,
  button,
  checkPins,
  directPartners,
  stageBar,
} from '../../e2e/support/booking';
import { comparisonEnds, quoteRows } from '../../e2e/support/compare';
import { chooseDrop } from '../../e2e/support/plan';
import { storeRide } from '../../functions/support/storeRide';
import type { BrowserRider } from '../../support/browserRider';
import type { Behaviour } from '../../support/partners';

export const pressButton = (page: Page, name: string | RegExp): Promise<void> =>
  button(page, name).click();

export const selectRadio = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('radio', { name, exact: true }).click();

export const fillField = (page: Page, name: string, value: string): Promise<void> =>
  page.getByRole('textbox', { name }).fill(value);

export const openCheapestQuote = async (page: Page): Promise<void> => {
  await comparisonEnds(page);
  await quoteRows(page).first().click();
};

/** Signs in, books the cheapest quote and waits until a driver is assigned. */
export const bookAssignedRide = async (
  page: Page,
  rider: BrowserRider,
  partnerBehaviour?: Behaviour,
): Promise<void> => {
  await directPartners(rider, partnerBehaviour);
  await arriveHome(page, rider);
  await chooseDrop(page);
  await openCheapestQuote(page);
  await checkPins(page);
  await book(page, rider);
  await advanceTo(page, rider, 'Assigned');
};

/** Signs in, stores a live ride with `overrides`, and relaunches the app, which opens that ride. */
export const openStoredRide = async (
  page: Page,
  rider: BrowserRider,
  overrides: Partial<Ride> = {},
): Promise<void> => {
  await arriveHome(page, rider);
  await storeRide(rider.uid, overrides);
  await page.reload();
  await stageBar(page).waitFor();
};

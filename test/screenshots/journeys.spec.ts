import { toIso, type Point, type Ride } from '@kitna/core';
import type { Page } from '@playwright/test';
import { advanceTo, book, confirmQuote, MOBILE, storedRides } from '../e2e/support/booking';
import { comparisonEnds, openQuote } from '../e2e/support/compare';
import { rideRows } from '../e2e/support/history';
import { allowLocation, chooseDrop, choosePickup, chooseRideType } from '../e2e/support/plan';
import { selectDayAndTime } from '../e2e/support/schedule';
import { openFromMenu, signIn } from '../e2e/support/signIn';
import { aRide } from '../functions/support/samples';
import { storeRide } from '../functions/support/storeRide';
import { db } from '../support/admin';
import type { BrowserRider } from '../support/browserRider';
import { advanceRide, setScenario } from '../support/partners';
import { pressButton, selectRadio } from './support/actions';
import { test } from './support/fixtures';

const DELHI_AIRPORT: Point = { lat: 28.5562, lng: 77.1 };
const MUMBAI: Point = { lat: 19.0596, lng: 72.8295 };
const PUNE: Point = { lat: 18.5204, lng: 73.8567 };

/** Opens Home with the GPS at `position` and the rider's mobile number already stored. */
const openHomeAt = async (page: Page, rider: BrowserRider, position: Point): Promise<void> => {
  await signIn(page, rider, `&at=${position.lat},${position.lng}`);
  await allowLocation(page);
  await db.doc(`users/${rider.uid}`).update({ phone: MOBILE });
};

const updateStoredRides = async (uid: string, overrides: Partial<Ride>): Promise<void> => {
  for (const ride of await storedRides({ uid })) await storeRide(uid, { ...ride, ...overrides });
};

test.beforeEach(async ({ rider }) => {
  // Partners quote their default tariffs, and a ride changes status only through `advanceTo`.
  await setScenario(rider.uid, { all: { delayMs: 0, driver: 'manual' } });
});

test('Delhi airport to Gurugram, with a partner that requires a linked account', async ({
  page,
  rider,
  captureScreen,
}) => {
  await openHomeAt(page, rider, DELHI_AIRPORT);
  await choosePickup(page, 'Delhi airport');
  await chooseDrop(page, 'Gurugram');
  await comparisonEnds(page);
  await captureScreen('airport-compare');

  await openQuote(page, 'Koel');
  const consentFrame = page.frameLocator('iframe[title="Partner consent page"]');
  await consentFrame.getByRole('heading').waitFor();
  await captureScreen('airport-consent');
  await consentFrame.getByRole('button', { name: 'Allow' }).click();
  await captureScreen('airport-confirm', 'Pay Koel with');
  await pressButton(page, 'Check pickup pin');
  await pressButton(page, 'Confirm pickup');
  await pressButton(page, 'Check drop pin');
  await captureScreen('airport-pin', 'Check your');
  await pressButton(page, 'Confirm drop');
  await book(page, rider);

  await captureScreen('airport-searching', 'Finding your driver');
  await advanceTo(page, rider, 'Arriving');
  await captureScreen('airport-arriving');
  await pressButton(page, 'Minimise');
  await captureScreen('airport-minimised');
  await pressButton(page, /^Live ride/);
  await advanceTo(page, rider, 'Completed');
  await captureScreen('airport-summary');
});

test('a four-hour rental in Mumbai', async ({ page, rider, captureScreen }) => {
  await openHomeAt(page, rider, MUMBAI);
  await chooseRideType(page, 'Rental');
  await captureScreen('rental-home');
  await pressButton(page, 'Compare rentals');
  await selectRadio(page, /^4 hours/);
  await captureScreen('rental-package');
  await pressButton(page, 'Compare fares');
  await comparisonEnds(page);
  await captureScreen('rental-compare');
  await confirmQuote(page);
  await captureScreen('rental-confirm');
  await book(page, rider);

  await advanceTo(page, rider, 'On trip');
  await captureScreen('rental-on-trip');
  await advanceTo(page, rider, 'Completed');
  await captureScreen('rental-summary');
});

test('Pune to Mumbai and back tomorrow', async ({ page, rider, captureScreen }) => {
  await openHomeAt(page, rider, PUNE);
  await chooseRideType(page, 'Outstation');
  await captureScreen('outstation-home');
  await chooseDrop(page, 'Mumbai');

  await selectDayAndTime(page, 'Tomorrow', '07:00');
  await captureScreen('outstation-departure');
  await selectRadio(page, 'Round trip');
  await selectRadio(page, /^Return/);
  await captureScreen('outstation-return');
  await selectDayAndTime(page, 'Tomorrow', '07:30');
  await captureScreen('outstation-return-too-soon', 'there and back');
  await selectDayAndTime(page, 'Tomorrow', '18:00');
  await pressButton(page, 'Compare fares');
  await comparisonEnds(page);
  await captureScreen('outstation-compare');
  await confirmQuote(page);
  await captureScreen('outstation-confirm');
  await book(page, rider);

  await captureScreen('outstation-scheduled');
  await pressButton(page, 'Minimise');
  await captureScreen('outstation-minimised');
  // This press fails if the sheet covers the button after Home has been inactive.
  await pressButton(page, 'Go to my location');
  await openFromMenu(page, 'Your rides');
  await captureScreen('outstation-upcoming', 'Upcoming');

  await rideRows(page).click();
  // The next poll of tomorrow's ride can be 30 minutes away, so the test writes its statuses.
  // The partner also assigns a driver, or an earlier poll would report that the driver dropped out.
  await advanceRide(rider.uid);
  await updateStoredRides(rider.uid, {
    status: 'assigned',
    driver: aRide().driver,
    otp: '4821',
    driverDeadline: undefined,
  });
  await captureScreen('outstation-assigned', 'OTP');
  await updateStoredRides(rider.uid, {
    status: 'completed',
    fareFinal: 3720,
    endedAt: toIso(Date.now()),
  });
  await captureScreen('outstation-summary', 'Ride completed');
});

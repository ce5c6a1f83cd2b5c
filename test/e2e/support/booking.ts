import { ALTERNATIVES_DELAY_MS, isUnfinished, toIso, type Ride } from '@kitna/core';
import { expect as baseExpect, type Locator, type Page } from '@playwright/test';
import { createBookingRequest } from '../../functions/support/bookingRequest';
import { anOffer } from '../../functions/support/samples';
import { db } from '../../support/admin';
import type { BrowserRider } from '../../support/browserRider';
import { advanceRide, fetchBookings, setScenario, type Behaviour } from '../../support/partners';
import { openQuote, quoting } from './compare';
import { allowLocation, chooseDrop } from './plan';
import { signIn } from './signIn';

// Benchmarks use these steps without Playwright's config, and a partner is asked only every 5 s.
const expect = baseExpect.configure({ timeout: 20_000 });

export const MOBILE = '9876543210';

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('heading', { name });

export const stageBar = (page: Page): Locator =>
  page.getByRole('progressbar', { name: 'Ride progress' });

/** Every partner offers one Mini at ₹150–170 at once, and its ride moves only when told to. */
export const directPartners = (rider: { uid: string }, behaviour: Behaviour = {}) =>
  setScenario(rider.uid, { all: { ...quoting(150, 170), driver: 'manual', ...behaviour } });

export const storedRides = async (rider: { uid: string }): Promise<Ride[]> => {
  const { docs } = await db.collection(`users/${rider.uid}/rides`).orderBy('createdAt').get();
  return docs.map(doc => doc.data() as Ride);
};

/** Besides Neem Cabs, only these quote: the cheapest cab, the cheapest auto and the soonest. */
export const offerAlternatives = (rider: { uid: string }, neemBehaviour: Behaviour = {}) =>
  setScenario(rider.uid, {
    all: { delayMs: 0, quotes: [] },
    partners: {
      neem: { ...quoting(150, 170), driver: 'manual', ...neemBehaviour },
      jamun: quoting(180, 204, { vehicleClass: 'Hatchback', etaMin: 5 }),
      tulsi: quoting(126, 126, { vehicleClass: 'Auto', vehicleKind: 'auto', seats: 3, etaMin: 6 }),
      champa: quoting(214, 240, {
        vehicleClass: 'Sedan',
        vehicleKind: 'sedan',
        seats: 4,
        etaMin: 2,
      }),
    },
  });

/** Makes the rider's only ride old enough for Searching to offer other partners' fares. */
export const backdateSearch = async (rider: { uid: string }): Promise<void> => {
  const [{ id }] = await storedRides(rider);
  const createdAt = toIso(Date.now() - ALTERNATIVES_DELAY_MS);
  await db.doc(`users/${rider.uid}/rides/${id}`).update({ createdAt });
};

/** From a fresh install to Home, as a rider whose mobile number is already known. */
export const arriveHome = async (page: Page, rider: BrowserRider): Promise<void> => {
  await signIn(page, rider);
  await allowLocation(page);
  await db.doc(`users/${rider.uid}`).update({ phone: MOBILE });
};

/** On Confirm, accepts the pin of each approximate stop. */
export const checkPins = async (page: Page): Promise<void> => {
  const check = button(page, /^Check (pickup|drop) pin$/);
  await check.or(button(page, /^Book for/)).waitFor();
  if (!(await check.isVisible())) return;
  await check.click();
  await button(page, /^Confirm (pickup|drop)$/).click();
  await checkPins(page);
};

/** From Compare to Confirm, ready to book. */
export const confirmQuote = async (page: Page, partnerName = 'Neem Cabs'): Promise<void> => {
  await openQuote(page, partnerName);
  await checkPins(page);
};

const waitForBooking = async (page: Page, rider: BrowserRider, bookingCount: number) => {
  await button(page, 'Minimise').waitFor();
  await expect.poll(() => fetchBookings(rider.uid)).toHaveLength(bookingCount);
};

/** From Confirm to the ride's screen, once the partner holds the booking. */
export const book = async (page: Page, rider: BrowserRider): Promise<void> => {
  const before = (await fetchBookings(rider.uid)).length;
  await button(page, /^Book for/).click();
  await waitForBooking(page, rider, before + 1);
};

/** From a fresh install to Searching, for a cab to Koramangala. */
export const bookCommute = async (
  page: Page,
  rider: BrowserRider,
  behaviour?: Behaviour,
): Promise<void> => {
  await directPartners(rider, behaviour);
  await arriveHome(page, rider);
  await chooseDrop(page);
  await confirmQuote(page);
  await book(page, rider);
};

/** Like `bookCommute`, but calls `bookRide` directly, for tests of the screens after Confirm. */
export const startRide = async (
  page: Page,
  rider: BrowserRider,
  behaviour?: Behaviour,
): Promise<void> => {
  await directPartners(rider, behaviour);
  await arriveHome(page, rider);
  const quote = { ...anOffer(), partnerId: 'neem' };
  await rider.call('bookRide', { ...createBookingRequest('neem'), quote });
  await waitForBooking(page, rider, 1);
  // Until Kitna has stored the partner's reply, `cancelRide` reports the fee as unknown.
  await expect
    .poll(() => storedRides(rider))
    .toContainEqual(expect.objectContaining({ confirmedAt: expect.any(String) }));
};

/** From Searching back to Compare. */
export const cancelAndCompare = async (page: Page): Promise<void> => {
  for (const name of ['Cancel request', 'Cancel ride', 'Compare again'])
    await button(page, name).click();
};

const STAGES = {
  Assigned: 'assigned',
  Arriving: 'arriving',
  'On trip': 'on_trip',
  Completed: 'completed',
};

/** Moves the latest booking on until the screen shows the stage, and gives that booking. */
export const advanceTo = async (page: Page, rider: BrowserRider, stage: keyof typeof STAGES) => {
  let booking = await advanceRide(rider.uid);
  while (booking.status !== STAGES[stage] && isUnfinished(booking))
    booking = await advanceRide(rider.uid);
  if (stage === 'Completed') await expect(heading(page, 'Ride completed')).toBeVisible();
  else await expect(stageBar(page)).toHaveAttribute('aria-valuetext', stage);
  return booking;
};

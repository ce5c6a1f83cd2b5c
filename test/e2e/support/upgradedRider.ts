import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Booking } from '../../../dev/partners/bookings';
import { functionsUrl } from '../../../dev/stack/address';
import { testStack } from '../../support/address';
import type { BrowserRider } from '../../support/browserRider';
import { advanceRide, control } from '../../support/partners';
import {
  parseSnapshot,
  restoreDocuments,
  runQueuedTask,
  type ReleaseSnapshot,
} from '../../support/releaseSnapshot';
import { directPartners } from './booking';

/**
 * Captured during a ride, after making all the data through the app's screens. The catalog is cut
 * to one city and two partners, and ONDC searches are left out.
 */
const SNAPSHOT_JSON = readFileSync(join(__dirname, 'rider-1.1.0.json'), 'utf8');

const restorePartnerBooking = async (booking: Booking): Promise<void> => {
  const { partnerId, riderId, rideId } = booking;
  let { status } = await control<Booking>('POST', `/partners/${partnerId}/book`, {
    ...booking,
    token: 'any-token',
  });
  while (status !== booking.status) ({ status } = await advanceRide(riderId, rideId));
};

const restorePhoneStorage = (page: Page, { storage }: ReleaseSnapshot) =>
  page.addInitScript(
    entries => {
      for (const [key, value] of entries) {
        localStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
      }
    },
    Object.entries({ ...storage, 'preview.notificationPermission': 'granted' }),
  );

/** Gives `rider` the server data, session and phone storage of a 1.1.0 rider. It opens no page. */
export const restoreUpgradedRider = async (page: Page, rider: BrowserRider): Promise<void> => {
  const snapshot = parseSnapshot(SNAPSHOT_JSON, {
    RIDER_ID: rider.uid,
    RIDER_EMAIL: rider.email,
    FUNCTIONS_URL: functionsUrl(testStack),
    ID_TOKEN: rider.idToken,
  });
  await directPartners(rider);
  await restoreDocuments(snapshot);
  for (const booking of snapshot.partnerBookings) {
    await restorePartnerBooking(booking);
    await runQueuedTask(snapshot, booking);
  }
  await restorePhoneStorage(page, snapshot);
};

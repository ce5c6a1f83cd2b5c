import { toIso } from '@kitna/core';
import type { Page } from '@playwright/test';
import { Timestamp } from 'firebase-admin/firestore';
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Booking } from '../../../dev/partners/bookings';
import { driverFor } from '../../../dev/partners/drivers';
import { functionsUrl } from '../../../dev/stack/address';
import { testStack } from '../../support/address';
import { db } from '../../support/admin';
import type { BrowserRider } from '../../support/browserRider';
import { createCallRequest, sendRequest } from '../../support/httpClient';
import { advanceRide, control } from '../../support/partners';
import { directPartners } from './booking';

interface RiderSnapshot {
  capturedAt: number;
  /** Firestore documents, by path. */
  documents: Record<string, Record<string, unknown>>;
  /** The phone's storage, by key, with JSON values parsed. */
  storage: Record<string, unknown>;
  /** The unfinished bookings that the stand-in partners held. */
  partnerBookings: Booking[];
}

/**
 * Captured from release 1.1.0 (commit 5a03156) during a ride, after making all the data through the
 * app's screens. The catalog is cut to one city and two partners, and ONDC searches are left out.
 */
const SNAPSHOT_JSON = readFileSync(join(__dirname, 'rider-1.1.0.json'), 'utf8');

/** Ride ids and share tokens, which must differ between concurrent tests. */
const HEX_ID_PATTERN = /\b[0-9a-f]{32}\b/g;
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
/** Every number in the snapshot that is this large is a time. */
const MIN_EPOCH_MS = 1e12;

const shiftTime = (value, offsetMs: number): unknown => {
  if (typeof value === 'number' && value > MIN_EPOCH_MS) return value + offsetMs;
  if (typeof value === 'string' && ISO_TIME_PATTERN.test(value)) {
    return toIso(Date.parse(value) + offsetMs);
  }
  return value?._seconds ? Timestamp.fromMillis(value._seconds * 1000 + offsetMs) : value;
};

/** A stand-in derives a ride's driver and OTP from the ride's id, so a new id needs new ones. */
const replaceDriver = value =>
  value?.otp ? { ...value, ...driverFor(value.id, value.vehicleKind, 0) } : value;

/** Returns the snapshot as if it had been captured just now, for `rider`. */
const loadSnapshot = ({ uid, email, idToken }: BrowserRider): RiderSnapshot => {
  const offsetMs = Date.now() - JSON.parse(SNAPSHOT_JSON).capturedAt;
  const json = SNAPSHOT_JSON.replace(HEX_ID_PATTERN, id => hash('sha256', uid + id).slice(0, 32))
    .replaceAll('RIDER_ID', uid)
    .replaceAll('RIDER_EMAIL', email)
    .replaceAll('FUNCTIONS_URL', functionsUrl(testStack))
    .replaceAll('ID_TOKEN', idToken);
  return JSON.parse(json, (_key, value) => shiftTime(replaceDriver(value), offsetMs));
};

const restorePartnerBooking = async (booking: Booking): Promise<void> => {
  const { partnerId, riderId, rideId } = booking;
  let { status } = await control<Booking>('POST', `/partners/${partnerId}/book`, {
    ...booking,
    token: 'any-token',
  });
  while (status !== booking.status) ({ status } = await advanceRide(riderId, rideId));
};

const restoreServer = async ({ documents, partnerBookings }: RiderSnapshot): Promise<void> => {
  const batch = db.batch();
  for (const [path, data] of Object.entries(documents)) batch.set(db.doc(path), data);
  await batch.commit();

  for (const booking of partnerBookings) {
    await restorePartnerBooking(booking);
    // The task that 1.1.0 had queued for this ride.
    const { riderId, rideId } = booking;
    const { turn } = documents[`users/${riderId}/bookings/${rideId}`];
    await sendRequest(createCallRequest('followRide', { riderId, rideId, turn }));
  }
};

const restorePhoneStorage = (page: Page, { storage }: RiderSnapshot) =>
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
  const snapshot = loadSnapshot(rider);
  await directPartners(rider);
  await restoreServer(snapshot);
  await restorePhoneStorage(page, snapshot);
};

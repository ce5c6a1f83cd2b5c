import { inIst, MINUTE_MS, toIso, type Ride } from '@kitna/core';
import { COMMUTE_DOCUMENT, GYM } from '../../core/commuteSamples';
import { INDIRANAGAR, KORAMANGALA } from '../../functions/support/samples';
import { storeRide } from '../../functions/support/storeRide';
import { db } from '../../support/admin';

const SAVED_PLACES = {
  home: { kind: 'home', label: 'Home', ...INDIRANAGAR },
  work: { kind: 'work', label: 'Work', ...KORAMANGALA },
  1: GYM,
};

export const GYM_COMMUTE = {
  ...COMMUTE_DOCUMENT,
  toPlaceId: '1',
  days: [6, 7],
  leaveMinute: 420,
  returnMinute: null,
  createdAt: '2027-01-02T00:00:00.000Z',
};

const AUTO: Partial<Ride> = {
  partnerName: 'Tulsi Auto',
  vehicleKind: 'auto',
  vehicleClass: 'Auto',
};
const SEDAN: Partial<Ride> = {
  partnerName: 'Gulmohar Taxi',
  vehicleKind: 'sedan',
  vehicleClass: 'Sedan',
};
const SUV: Partial<Ride> = { partnerName: 'Banyan Cars', vehicleKind: 'suv', vehicleClass: 'SUV' };
const NO_DRIVER: Partial<Ride> = { status: 'no_driver', driver: undefined, startedAt: undefined };
const CANCELLED: Partial<Ride> = {
  status: 'cancelled',
  cancelledBy: 'rider',
  startedAt: undefined,
};

const RIDE_DURATION_MS = 22 * MINUTE_MS;

interface PastRide extends Partial<Ride> {
  daysAgo: number;
  /** Hours since midnight IST. */
  startHour: number;
  dropAddress: string;
}

const PAST_RIDES: PastRide[] = [
  { daysAgo: 1, startHour: 18.7, dropAddress: 'Church Street', ...AUTO, fareFinal: 96 },
  { daysAgo: 1, startHour: 9.1, dropAddress: 'Koramangala 6th Block', ...SEDAN, fareFinal: 188 },
  { daysAgo: 3, startHour: 20.25, dropAddress: 'Phoenix Marketcity', fareFinal: 214 },
  { daysAgo: 3, startHour: 6.5, dropAddress: 'Kempegowda Airport', ...SUV, fareFinal: 1240 },
  { daysAgo: 4, startHour: 17.4, dropAddress: 'Cubbon Park', ...AUTO, fareFinal: 84 },
  { daysAgo: 4, startHour: 9.2, dropAddress: 'Koramangala 6th Block', fareFinal: 158 },
  { daysAgo: 4, startHour: 9, dropAddress: 'Koramangala 6th Block', ...NO_DRIVER },
  { daysAgo: 5, startHour: 8, dropAddress: 'MG Road', ...CANCELLED, cancelFee: 30 },
];

const seedPastRide = async (uid: string, pastRide: PastRide, now: number): Promise<void> => {
  const { daysAgo, startHour, dropAddress, ...overrides } = pastRide;
  const midnight = inIst(now).startOf('day').subtract(daysAgo, 'days');
  const startMs = midnight.add(startHour, 'hours').valueOf();
  await storeRide(uid, {
    id: `past${startMs}`,
    status: 'completed',
    trip: { pickup: INDIRANAGAR, drop: { ...KORAMANGALA, address: dropAddress }, rideType: 'cab' },
    createdAt: toIso(startMs),
    startedAt: toIso(startMs),
    endedAt: toIso(startMs + RIDE_DURATION_MS),
    ...overrides,
  });
};

export const seedContact = async (uid: string): Promise<void> => {
  await db.doc(`users/${uid}/contacts/1`).set({ name: 'Amma', phone: '9123456789' });
};

export const seedGymCommute = async (uid: string): Promise<void> => {
  await db.doc(`users/${uid}/places/1`).set(GYM);
  await db.doc(`users/${uid}/commutes/2`).set(GYM_COMMUTE);
};

/** Stores a trusted contact, saved places and rides in Bengaluru before `now` for the user `uid`. */
export const seedCommuter = async (uid: string, now = Date.now()): Promise<void> => {
  await seedContact(uid);
  for (const [placeId, place] of Object.entries(SAVED_PLACES)) {
    await db.doc(`users/${uid}/places/${placeId}`).set(place);
  }
  for (const pastRide of PAST_RIDES) await seedPastRide(uid, pastRide, now);
};

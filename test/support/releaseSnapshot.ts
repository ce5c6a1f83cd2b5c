import { toIso } from '@kitna/core';
import { Timestamp } from 'firebase-admin/firestore';
import { hash } from 'node:crypto';
import type { Booking } from '../../dev/partners/bookings';
import { driverFor } from '../../dev/partners/drivers';
import { db } from './admin';
import { createCallRequest, sendRequest } from './httpClient';

/** One rider's data, as it was captured from release 1.1.0 (commit 5a03156). */
export interface ReleaseSnapshot {
  capturedAt: number;
  /** Firestore documents, by path. */
  documents: Record<string, Record<string, unknown>>;
  /** The phone's storage, by key, with JSON values parsed. */
  storage?: Record<string, unknown>;
  /** The bookings that the stand-in partners held. */
  partnerBookings: Booking[];
}

/** Ride ids and share tokens, which must differ between concurrent tests. */
const HEX_ID_PATTERN = /\b[0-9a-f]{32}\b/g;
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
/** Every number in a snapshot that is this large is a time. */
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

/** Returns the snapshot as if it had been captured just now, with its placeholders replaced. */
export const parseSnapshot = (
  snapshotJson: string,
  placeholders: { RIDER_ID: string; [name: string]: string },
): ReleaseSnapshot => {
  const offsetMs = Date.now() - JSON.parse(snapshotJson).capturedAt;
  let json = snapshotJson.replace(HEX_ID_PATTERN, id =>
    hash('sha256', placeholders.RIDER_ID + id).slice(0, 32),
  );
  for (const [name, value] of Object.entries(placeholders)) json = json.replaceAll(name, value);
  return JSON.parse(json, (_key, value) => shiftTime(replaceDriver(value), offsetMs));
};

export const restoreDocuments = async ({ documents }: ReleaseSnapshot): Promise<void> => {
  const batch = db.batch();
  for (const [path, data] of Object.entries(documents)) batch.set(db.doc(path), data);
  await batch.commit();
};

/** Runs the task that 1.1.0 had queued for the booking's ride. */
export const runQueuedTask = async (
  { documents }: ReleaseSnapshot,
  { riderId, rideId }: Booking,
): Promise<void> => {
  const { turn } = documents[`users/${riderId}/bookings/${rideId}`];
  await sendRequest(createCallRequest('followRide', { riderId, rideId, turn }));
};

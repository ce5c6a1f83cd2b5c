import { UNFINISHED_STATUSES, toIso, type Ride } from '@kitna/core';
import {
  FieldValue,
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Timestamp,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import {
  db,
  ridePositionsOf,
  riderCollection,
  ridesOf,
  type Collection,
} from '../platform/firestore';
import { ignoreCode } from '../platform/ignoreCode';
import type { Booking, RideChange, RideRecord } from './booking';
import { timePassing } from './rideChanges';
import type { RideTask, Scheduler } from './scheduler';
import { planningNextLook, queueLook } from './turns';

export const BOOKINGS = 'bookings';

export type RideKey = Omit<RideTask, 'turn'>;

export interface StoredRide extends RideRecord {
  /** The booking's update time. Every change to a ride writes its booking too. */
  version: Timestamp;
}

export const bookingsOf = (riderId: string): Collection<Booking> =>
  riderCollection(riderId, BOOKINGS);

export const readRide = async ({ riderId, rideId }: RideKey): Promise<StoredRide | undefined> => {
  const [ride, booking] = await db().getAll(
    ridesOf(riderId).doc(rideId),
    bookingsOf(riderId).doc(rideId),
  );
  if (!ride?.exists || !booking?.updateTime) return undefined;
  return {
    ride: ride.data() as Ride,
    booking: booking.data() as Booking,
    version: booking.updateTime,
  };
};

/** `createRide` writes this document, so no ride is created while a transaction that read it is open. */
export const getRideCreationLock = (riderId: string): DocumentReference =>
  riderCollection(riderId, 'locks').doc('rideCreation');

/**
 * If another ride was created since `lock` was read, the commit fails with `FAILED_PRECONDITION` or
 * `ALREADY_EXISTS`.
 */
export const createRide = (
  transaction: Transaction,
  { ride, booking }: RideRecord,
  lock: DocumentSnapshot,
): void => {
  transaction.create(ridesOf(ride.userId).doc(ride.id), ride);
  transaction.create(bookingsOf(ride.userId).doc(ride.id), booking);
  const lockData = { rideId: ride.id };
  if (lock.exists) transaction.update(lock.ref, lockData, { lastUpdateTime: lock.updateTime });
  else transaction.create(lock.ref, lockData);
};

/** Takes no transaction, because a query's range lock would block the updates of existing rides. */
export const readUnfinishedRides = async (riderId: string): Promise<Ride[]> => {
  const { docs } = await ridesOf(riderId).where('status', 'in', UNFINISHED_STATUSES).get();
  return docs.map(doc => doc.data());
};

const changedFields = (before: DocumentData, after: DocumentData): DocumentData =>
  Object.fromEntries(
    Object.keys({ ...before, ...after })
      .filter(field => !isDeepStrictEqual(before[field], after[field]))
      .map(field => [field, after[field] ?? FieldValue.delete()]),
  );

/** Sets `updatedAt` if the ride has changed. A scheduled ride's poll interval is derived from it. */
const setUpdatedAt = (before: RideRecord, after: RideRecord, now: number): RideRecord =>
  Object.keys(changedFields(before.ride, after.ride)).length > 0
    ? { ...after, ride: { ...after.ride, updatedAt: toIso(now) } }
    : after;

const writesFor = (before: StoredRide, after: RideRecord): WriteBatch | undefined => {
  const { id, userId } = before.ride;
  const ride = changedFields(before.ride, after.ride);
  const booking = changedFields(before.booking, after.booking);
  const rideChanged = Object.keys(ride).length > 0;
  if (!rideChanged && Object.keys(booking).length === 0) return undefined;

  // Firestore keeps the update time of a write that changes nothing, so one field always changes.
  const versioned = { ...booking, writes: FieldValue.increment(1) };
  const batch = db().batch();
  batch.update(bookingsOf(userId).doc(id), versioned as DocumentData, {
    lastUpdateTime: before.version,
  });
  if (rideChanged) batch.update(ridesOf(userId).doc(id), ride);
  if (!('position' in booking)) return batch;
  const { position } = after.booking;
  const positionDoc = ridePositionsOf(userId).doc(id);
  return position ? batch.set(positionDoc, position) : batch.delete(positionDoc);
};

/**
 * Applies a change and the deadlines, writes what differs and queues the next look. It holds no
 * lock: if the ride was written since it was read, it reads again. Undefined if the ride is gone.
 */
export const changeRide = async (
  stored: StoredRide,
  change: RideChange,
  scheduler: Scheduler,
): Promise<StoredRide | undefined> => {
  const key = { riderId: stored.ride.userId, rideId: stored.ride.id };
  const now = Date.now();
  const updated = timePassing(change(stored, now), now);
  const changed = planningNextLook(setUpdatedAt(stored, updated, now), now);
  const batch = writesFor(stored, changed);
  if (!batch) return stored;

  const written = await batch
    .commit()
    .catch(ignoreCode(GrpcStatus.FAILED_PRECONDITION))
    .catch(ignoreCode(GrpcStatus.NOT_FOUND));
  if (!written?.[0]) {
    const newer = await readRide(key);
    return newer && changeRide(newer, change, scheduler);
  }

  const { turn, nextCheckAt = now } = changed.booking;
  if (turn !== stored.booking.turn) await queueLook(scheduler, { ...key, turn }, nextCheckAt - now);
  return { ...changed, version: written[0].writeTime };
};

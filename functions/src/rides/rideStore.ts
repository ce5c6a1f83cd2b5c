import { DAY_MS, UNFINISHED_STATUSES, type Ride, type RidePosition } from '@kitna/core';
import {
  FieldPath,
  FieldValue,
  GrpcStatus,
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import type { AdapterData } from '../partners/adapter';
import {
  db,
  getPositionCollection,
  riderCollection,
  getRideCollection,
  type Collection,
} from '../platform/firestore';
import { ignoreCode } from '../platform/ignoreCode';
import { packState } from './adapterState';
import { hasVehicle } from './machine/position';
import type { Booking, RideState } from './machine/state';
import { migrateRide, type LegacyBooking } from './migrateRide';
import type { RideKey } from './scheduler';

export const BOOKINGS = 'bookings';

/** Long enough for a late rating or complaint to reach the partner. */
const BOOKING_RETENTION_MS = 30 * DAY_MS;

interface StorageFields {
  /** A copy of the ride while it has a vehicle, so that a poll reads one document. */
  rideCopy?: Ride;
  /** Firestore keeps the update time of a write that changes nothing, so each write increments this. */
  writes?: number;
  expireAt?: Timestamp;
}

type BookingDocument = (Booking | LegacyBooking) & StorageFields;

export interface StoredRide {
  state: RideState;
  /** The documents as they are in Firestore. A write sends only the fields that differ from them. */
  documents: { ride: Ride; booking: BookingDocument };
  /** The booking's update time. Every change to a ride writes its booking too. */
  version: Timestamp;
}

export const getBookingCollection = (riderId: string): Collection<BookingDocument> =>
  riderCollection(riderId, BOOKINGS);

export const getRideKey = ({ ride }: RideState): RideKey => ({
  riderId: ride.userId,
  rideId: ride.id,
});

const parseStoredRide = (
  ride: Ride | undefined,
  bookingSnapshot: DocumentSnapshot,
): StoredRide | undefined => {
  if (!ride || !bookingSnapshot.updateTime) return undefined;
  const { rideCopy, writes, expireAt, ...booking } = bookingSnapshot.data() as BookingDocument;
  return {
    state: 'turn' in booking ? migrateRide(ride, booking) : { ride, booking },
    documents: { ride, booking: { ...booking, rideCopy, writes, expireAt } },
    version: bookingSnapshot.updateTime,
  };
};

export const readRide = async ({ riderId, rideId }: RideKey): Promise<StoredRide | undefined> => {
  const [rideSnapshot, bookingSnapshot] = (await db().getAll(
    getRideCollection(riderId).doc(rideId),
    getBookingCollection(riderId).doc(rideId),
  )) as [DocumentSnapshot<Ride>, DocumentSnapshot];
  return parseStoredRide(rideSnapshot.data(), bookingSnapshot);
};

/** Reads the ride document only if `bookingSnapshot` holds no copy of it. */
export const readRideFromSnapshot = async (
  { riderId, rideId }: RideKey,
  bookingSnapshot: DocumentSnapshot,
): Promise<StoredRide | undefined> => {
  if (!bookingSnapshot.exists) return undefined;
  const rideCopy = bookingSnapshot.get('rideCopy') as Ride | undefined;
  const ride = rideCopy ?? (await getRideCollection(riderId).doc(rideId).get()).data();
  return parseStoredRide(ride, bookingSnapshot);
};

/** Like `readRide`, with one read instead of two while the booking holds a copy of the ride. */
export const readRideFromBooking = async (key: RideKey): Promise<StoredRide | undefined> =>
  readRideFromSnapshot(key, await getBookingCollection(key.riderId).doc(key.rideId).get());

/** `createRide` writes this document, so no ride is created while a transaction that read it is open. */
export const getRideCreationLock = (riderId: string): DocumentReference =>
  riderCollection(riderId, 'locks').doc('rideCreation');

/**
 * If another ride was created since `lock` was read, the commit fails with `FAILED_PRECONDITION` or
 * `ALREADY_EXISTS`.
 */
export const createRide = (
  transaction: Transaction,
  { ride, booking }: RideState,
  lock: DocumentSnapshot,
): void => {
  transaction.create(getRideCollection(ride.userId).doc(ride.id), ride);
  transaction.create(getBookingCollection(ride.userId).doc(ride.id), booking);
  const lockData = { rideId: ride.id };
  if (lock.exists) transaction.update(lock.ref, lockData, { lastUpdateTime: lock.updateTime });
  else transaction.create(lock.ref, lockData);
};

/** Takes no transaction, because a query's range lock would block the updates of existing rides. */
export const readUnfinishedRides = async (riderId: string): Promise<Ride[]> => {
  const { docs } = await getRideCollection(riderId)
    .where('status', 'in', UNFINISHED_STATUSES)
    .get();
  return docs.map(doc => doc.data());
};

const getChangedFields = (before: DocumentData, after: DocumentData): DocumentData =>
  Object.fromEntries(
    Object.keys({ ...before, ...after })
      .filter(field => !isDeepStrictEqual(before[field], after[field]))
      .map(field => [field, after[field] ?? FieldValue.delete()]),
  );

const createBookingDocument = (
  { ride, booking }: RideState,
  previous: BookingDocument,
): BookingDocument => {
  const expireAt = previous.expireAt ?? Timestamp.fromMillis(Date.now() + BOOKING_RETENTION_MS);
  return {
    ...booking,
    rideCopy: hasVehicle(ride) ? ride : undefined,
    expireAt: booking.nextTaskAt === undefined ? expireAt : undefined,
  };
};

/**
 * Replaces the state in `stored` with `state`, without a lock. Resolves to undefined, with nothing
 * written, if the ride was written or deleted since `stored` was read.
 */
export const saveRide = async (
  stored: StoredRide,
  state: RideState,
): Promise<StoredRide | undefined> => {
  if (isDeepStrictEqual(stored.state, state)) return stored;

  const { riderId, rideId } = getRideKey(state);
  const documents = {
    ride: state.ride,
    booking: createBookingDocument(state, stored.documents.booking),
  };
  const rideChanges = getChangedFields(stored.documents.ride, documents.ride);
  const bookingChanges: DocumentData = {
    ...getChangedFields(stored.documents.booking, documents.booking),
    writes: FieldValue.increment(1),
  };

  const batch = db().batch();
  batch.update(getBookingCollection(riderId).doc(rideId), bookingChanges, {
    lastUpdateTime: stored.version,
  });
  if (Object.keys(rideChanges).length > 0)
    batch.update(getRideCollection(riderId).doc(rideId), rideChanges);
  if ('position' in bookingChanges) {
    const positionDoc = getPositionCollection(riderId).doc(rideId);
    if (state.booking.position) batch.set(positionDoc, state.booking.position);
    else batch.delete(positionDoc);
  }

  const results = await batch
    .commit()
    .catch(ignoreCode(GrpcStatus.FAILED_PRECONDITION))
    .catch(ignoreCode(GrpcStatus.NOT_FOUND));
  return results?.[0] && { state, documents, version: results[0].writeTime };
};

/**
 * Resolves to false if the ride has no position document. It never creates one, which would bring
 * back the position of a driver who dropped out, or of a deleted account.
 */
export const updatePosition = async (riderId: string, position: RidePosition): Promise<boolean> => {
  const positionDoc = getPositionCollection(riderId).doc(position.rideId);
  const result = await positionDoc.update({ ...position }).catch(ignoreCode(GrpcStatus.NOT_FOUND));
  return result !== undefined;
};

/** Stores top-level `fields` of the adapter's state, and deletes those that are undefined. */
export const saveAdapterState = async (
  { riderId, rideId }: RideKey,
  fields: AdapterData,
): Promise<void> => {
  const packedFields = packState(fields);
  const pathsAndValues = Object.keys(fields).flatMap(name => [
    new FieldPath('state', name),
    packedFields[name] ?? FieldValue.delete(),
  ]);
  await getBookingCollection(riderId)
    .doc(rideId)
    .update('writes', FieldValue.increment(1), ...pathsAndValues);
};

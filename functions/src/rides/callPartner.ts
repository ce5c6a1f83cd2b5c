import { SECOND_MS } from '@kitna/core';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {
  TokenRefusal,
  getAdapter,
  type AdapterData,
  type Adapters,
  type PartnerAdapter,
  type RideCall,
} from '../partners/adapter';
import { expireLink } from '../partners/linkStore';
import { partnerCall } from '../partners/partnerCall';
import { withDeadline } from '../platform/deadline';
import type { Booking, RideRecord } from './booking';
import { bookingsOf } from './rideStore';

export const RIDE_CALL_TIMEOUT_MS = 15 * SECOND_MS;

export type Reply<Answer> = ({ ok: true; answer: Answer } | { ok: false; error: unknown }) & {
  askedAt: number;
};

export const packState = (state: AdapterData): Booking['state'] =>
  Object.fromEntries(
    Object.entries(state)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, JSON.stringify(value)]),
  );

const unpackState = (packed: Booking['state']): AdapterData =>
  Object.fromEntries(Object.entries(packed).map(([name, json]) => [name, JSON.parse(json)]));

const createRideCall = ({ ride, booking }: RideRecord, signal: AbortSignal): RideCall => {
  const state = unpackState(booking.state);
  const saveState = async (fields: AdapterData): Promise<void> => {
    const packed = packState(fields);
    const pathsAndValues = Object.keys(fields).flatMap(name => [
      new FieldPath('state', name),
      packed[name] ?? FieldValue.delete(),
    ]);
    const bookingDoc = bookingsOf(ride.userId).doc(ride.id);
    await bookingDoc.update('writes', FieldValue.increment(1), ...pathsAndValues);
    Object.assign(state, fields);
  };
  const call = partnerCall({ partner: booking.partner, riderId: ride.userId, signal });
  return {
    ...call,
    rideId: ride.id,
    rideStatus: ride.status,
    needsStatus: true,
    tracking: ride.tracking,
    trip: ride.trip,
    state,
    saveState,
  };
};

/** Every call to a partner about a ride: bounded in time, and answered even when it fails. */
export const callPartner = async <Answer>(
  record: RideRecord,
  { adapters, timeoutMs = RIDE_CALL_TIMEOUT_MS }: { adapters: Adapters; timeoutMs?: number },
  ask: (adapter: PartnerAdapter, call: RideCall) => Promise<Answer>,
): Promise<Reply<Answer>> => {
  const { id: rideId, userId, partnerId } = record.ride;
  const askedAt = Date.now();
  try {
    const adapter = getAdapter(record.booking.partner, adapters);
    const answer = await withDeadline(timeoutMs, signal =>
      ask(adapter, createRideCall(record, signal)),
    );
    return { ok: true, answer, askedAt };
  } catch (error) {
    // Only the type: partners echo the rider's stops and number in their messages.
    const errorType = error instanceof Error ? error.constructor.name : typeof error;
    logger.warn('A call about a ride failed', { rideId, partnerId, errorType });
    if (error instanceof TokenRefusal) await expireLink(userId, partnerId, askedAt);
    return { ok: false, error, askedAt };
  }
};

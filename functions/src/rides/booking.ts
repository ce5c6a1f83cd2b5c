import {
  MINUTE_MS,
  SECOND_MS,
  type Fare,
  type NewsTimes,
  type Partner,
  type Ride,
  type RidePosition,
} from '@kitna/core';
import type { Timestamp } from 'firebase-admin/firestore';
import type { CancelCause, Order } from '../partners/adapter';

/** Some protocols book in three round trips, and the first alone can take 40 s. */
export const BOOKING_TIMEOUT_MS = 90 * SECOND_MS;
export const BOOKING_LEASE_MS = BOOKING_TIMEOUT_MS + 10 * SECOND_MS;
/** How long after it was sent an unanswered booking call may still take effect. */
export const BOOKING_DOUBT_MS = 3 * MINUTE_MS;
export const MAX_BOOKING_ATTEMPTS = 3;

/**
 * `due`: to be sent. `sending`: one task holds the lease. `unknown`: the call got no answer.
 * `confirmed` and `declined`: the partner's answer.
 */
export type BookingStage = 'due' | 'sending' | 'unknown' | 'confirmed' | 'declined';

/** `users/{uid}/bookings/{rideId}`: the server-only half of a ride. Times are epoch ms. */
export interface Booking extends NewsTimes {
  /** As it was when booked, so that switching a partner off strands no ride. */
  partner: Partner;
  order: Omit<Order, 'acceptsFare'>;
  acceptedFare: Fare;
  /** The adapter's notes, each as JSON, since Firestore cannot hold an array in an array. */
  state: Record<string, string>;
  stage: BookingStage;
  attempts: number;
  lease?: { id: string; takenAt: number };
  /** A cancellation that the partner has yet to acknowledge. */
  cancellation?: { cause: CancelCause; tries: number };
  riderCancelledAt?: number;
  /** A copy of the rider's document, which saves reading it at every look. */
  position?: RidePosition;
  turn: number;
  /** When the task of this turn is due. Absent once the ride needs no more looks. */
  nextCheckAt?: number;
  expireAt?: Timestamp;
}

export interface RideRecord {
  ride: Ride;
  booking: Booking;
}

/** Pure, because it runs again on the newer record when another writer comes first. */
export type RideChange = (record: RideRecord, now: number) => RideRecord;

export const withBooking = (record: RideRecord, fields: Partial<Booking>): RideRecord => ({
  ride: record.ride,
  booking: { ...record.booking, ...fields },
});

/** A no to a later attempt says nothing about an earlier one that went unanswered. */
export const partnerMayHold = ({ stage, attempts }: Booking): boolean =>
  attempts > (stage === 'declined' ? 1 : 0);

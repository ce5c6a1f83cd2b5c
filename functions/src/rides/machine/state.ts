import type { Fare, IsoTime, Partner, Ride, RidePosition } from '@kitna/core';
import type { CancelCause, CancelRequest, Order } from '../../partners/adapter';

/**
 * `due`: to be sent. `sending`: one task holds the lease. `unknown`: the call got no answer.
 * `confirmed` and `declined`: the partner's answer.
 */
export type BookingStage = 'due' | 'sending' | 'unknown' | 'confirmed' | 'declined';

/** A cancellation that the partner has yet to acknowledge. */
export interface Cancellation extends CancelRequest {
  /**
   * `due`: to be sent at `dueAt`. `sending`: a call is in progress, and is repeated at `dueAt` if
   * its process dies. `unknown`: a call failed at `dueAt`, and the next status gives the outcome.
   */
  stage: 'due' | 'sending' | 'unknown';
  dueAt: number;
  requestedAt: number;
  tries: number;
  /** Identifies the call in progress. */
  attemptId?: number;
  /** False if one failed call fails the cancellation, because the rider is waiting for its result. */
  isRetried: boolean;
  /** The last fee that the partner stated. It is recorded if the acknowledgement states none. */
  quotedFee?: number;
}

/** The fields that most polls change. Between checkpoints they travel in the task, unstored. */
export interface PollProgress {
  /** When the partner last answered or pushed. */
  heardAt: number;
  statusHeardAt?: number;
  position?: RidePosition;
}

/** `users/{uid}/bookings/{rideId}`: the server-only half of a ride. Times are epoch ms. */
export interface Booking extends PollProgress {
  /** As it was when booked, so that switching a partner off strands no ride. */
  partner: Partner;
  order: Omit<Order, 'acceptsFare'>;
  acceptedFare: Fare;
  /** The adapter's state, each field as JSON, since Firestore cannot hold an array in an array. */
  state: Record<string, string>;
  stage: BookingStage;
  attempts: number;
  /** The latest booking attempt. */
  lease?: { id: string; takenAt: number };
  cancellation?: Cancellation;
  /** The cause of the last cancellation that was sent and may have taken effect. */
  sentCancelCause?: CancelCause;
  /** The partner's timestamp of the newest update applied. */
  reportedAt?: IsoTime;
  /** The OTP changed in an update without a driver, so it may belong to the next driver. */
  isOtpUnpaired?: boolean;
  /** Tasks with any other sequence number do nothing, so repeated tasks cannot multiply. */
  sequenceNumber: number;
  /** When the first task of this sequence is due. Absent once the ride needs no more tasks. */
  nextTaskAt?: number;
  /** When a task must next write this document. The sweep resumes a ride that is past it. */
  nextCheckAt?: number;
}

export interface RideState {
  ride: Ride;
  booking: Booking;
}

export const updateRide = (state: RideState, fields: Partial<Ride>): RideState => ({
  ride: { ...state.ride, ...fields },
  booking: state.booking,
});

export const updateBooking = (state: RideState, fields: Partial<Booking>): RideState => ({
  ride: state.ride,
  booking: { ...state.booking, ...fields },
});

/** A refusal of a later attempt says nothing about an earlier one that went unanswered. */
export const mayPartnerHoldBooking = ({ stage, attempts }: Booking): boolean =>
  attempts > (stage === 'declined' ? 1 : 0);

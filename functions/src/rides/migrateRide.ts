import { awaitsNewDriver, isUnfinished, withoutUndefined, type Ride } from '@kitna/core';
import type { Booking, Cancellation, RideState } from './machine/state';

/** A booking as 1.1.0 stored it. It had a `cancellation` only once its ride had ended. */
export interface LegacyBooking extends Omit<Booking, 'sequenceNumber' | 'cancellation'> {
  turn: number;
  cancellation?: Pick<Cancellation, 'cause' | 'tries'>;
  riderCancelledAt?: number;
}

/** Converts the two documents of a ride that 1.1.0 stored. The next write stores the result. */
export const migrateRide = (ride: Ride, legacyBooking: LegacyBooking): RideState => {
  const { turn, cancellation, riderCancelledAt, ...booking } = legacyBooking;
  const requestedAt = ride.endedAt ?? ride.updatedAt;
  return withoutUndefined<RideState>({
    ride: {
      ...ride,
      confirmedAt: booking.stage === 'confirmed' ? ride.createdAt : undefined,
      isOutcomeUnknown: (booking.stage === 'unknown' && isUnfinished(ride)) || undefined,
      isReplacingDriver: awaitsNewDriver(ride) || undefined,
      cancellation: cancellation && { state: 'pending', requestedAt },
    },
    booking: {
      ...booking,
      sequenceNumber: turn,
      nextTaskAt: booking.nextCheckAt,
      sentCancelCause: riderCancelledAt ? 'rider' : undefined,
      cancellation: cancellation && {
        ...cancellation,
        maxFee: 0,
        stage: 'due',
        dueAt: booking.nextCheckAt ?? 0,
        requestedAt: Date.parse(requestedAt),
        isRetried: true,
      },
    },
  });
};

import { HOUR_MS, mayBeInVehicle, toIso, type Ride, type UNRIDDEN_STATUSES } from '@kitna/core';
import { updateBooking, updateRide, type RideState } from './state';

const SAFETY_AFTER_TRIP_MS = 12 * HOUR_MS;
const SAFETY_BEFORE_TRIP_MS = HOUR_MS;

export interface Ending extends Pick<
  Ride,
  'cancelledBy' | 'cancelFee' | 'endReason' | 'offeredFare'
> {
  status: 'completed' | (typeof UNRIDDEN_STATUSES)[number];
}

export const CANCELLED_BY_RIDER: Ending = { status: 'cancelled', cancelledBy: 'rider' };
export const PARTNER_SILENT: Ending = { status: 'failed', endReason: 'partner_silent' };

export const getNoDriverEnding = (ride: Ride): Ending =>
  ride.status === 'searching'
    ? { status: 'no_driver' }
    : { status: 'cancelled', cancelledBy: 'partner', endReason: 'driver_dropped' };

/** Ends the ride, and removes the fields that apply only to an unfinished one. */
export const endRide = (state: RideState, ending: Ending, now: number): RideState =>
  updateRide(updateBooking(state, { cancellation: undefined }), {
    cancellation: undefined,
    driverDeadline: undefined,
    endOtp: undefined,
    etaMin: undefined,
    isOutcomeUnknown: undefined,
    isReplacingDriver: undefined,
    noDriverFee: undefined,
    offeredFare: undefined,
    otp: undefined,
    silentSince: undefined,
    ...ending,
    endedAt: toIso(now),
  });

export const keepSafety = (
  state: RideState,
  now: number,
  durationMs = SAFETY_AFTER_TRIP_MS,
): RideState => updateRide(state, { safetyUntil: toIso(now + durationMs) });

/** Like `endRide`, and keeps SOS, the plate and sharing if the rider may have boarded. */
export const endRideKeepingSafety = (state: RideState, ending: Ending, now: number): RideState => {
  const { ride } = state;
  const endedState = endRide(state, ending, now);
  const awaitedDriver = ride.driver && ending.cancelledBy !== 'rider' && mayBeInVehicle(ride, now);
  if (!ride.startedAt && !awaitedDriver) return endedState;

  const mayHaveStarted = ride.startedAt ?? ride.silentSince;
  return keepSafety(endedState, now, mayHaveStarted ? SAFETY_AFTER_TRIP_MS : SAFETY_BEFORE_TRIP_MS);
};

import type { HttpsFunction } from 'firebase-functions/https';
import type { Backend } from '../backend';
import { callable } from '../platform/callable';
import { refusal } from '../platform/refusal';
import { dispatchRideEvent } from './dispatchRideEvent';
import { readRide } from './rideStore';

/** Withdraws a cancellation, extends the driver search, or accepts the ride's `offeredFare`. */
export const keepRide = (backend: Backend): HttpsFunction =>
  callable('keepRide', {}, async ({ rideId, acceptedFare }, { riderId }) => {
    const stored = await readRide({ riderId, rideId });
    const result = await dispatchRideEvent(
      stored,
      { type: 'keep_requested', acceptedFare },
      backend,
    );
    if (!result) throw refusal('ride_not_found');
    return {};
  });

import { isUnfinished } from '@kitna/core';
import type { HttpsFunction } from 'firebase-functions/https';
import type { Backend } from '../backend';
import { callable } from '../platform/callable';
import { refusal } from '../platform/refusal';
import { dispatchRideEvent } from './dispatchRideEvent';
import { readRide } from './rideStore';

/** Ends a closable ride as `failed`, or removes SOS and sharing from a ride that has ended. */
export const closeRide = (backend: Backend): HttpsFunction =>
  callable('closeRide', {}, async ({ rideId }, { riderId }) => {
    const stored = await readRide({ riderId, rideId });
    const result = await dispatchRideEvent(stored, { type: 'close_requested' }, backend);
    if (!result) throw refusal('ride_not_found');
    if (isUnfinished(result.state.ride)) throw refusal('ride_not_closable');
    return {};
  });

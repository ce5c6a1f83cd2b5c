import { isClosable, isUnfinished } from '@kitna/core';
import type { HttpsFunction } from 'firebase-functions/https';
import type { Backend } from '../backend';
import { callable } from '../platform/callable';
import { refusal } from '../platform/refusal';
import type { RideChange } from './booking';
import { ending } from './rideChanges';
import { changeRide, readRide } from './rideStore';

const closeIfAllowed: RideChange = (record, now) =>
  isClosable(record.ride, now)
    ? ending({ status: 'failed', endReason: 'closed_by_rider' })(record, now)
    : record;

/** Ends a trip for which `isClosable` is true, with the status `failed` and never `completed`. */
export const closeRide = ({ scheduler }: Backend): HttpsFunction =>
  callable('closeRide', {}, async ({ rideId }, { riderId }) => {
    const stored = await readRide({ riderId, rideId });
    const closed = stored && (await changeRide(stored, closeIfAllowed, scheduler));
    if (!closed) throw refusal('ride_not_found');
    if (isUnfinished(closed.ride)) throw refusal('ride_not_closable');
    return {};
  });

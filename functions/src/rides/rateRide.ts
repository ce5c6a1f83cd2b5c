import { SECOND_MS, toIso } from '@kitna/core';
import type { HttpsFunction } from 'firebase-functions/https';
import type { Backend } from '../backend';
import { listSecrets } from '../partners/adapter';
import { callable } from '../platform/callable';
import { getRideCollection } from '../platform/firestore';
import { refusal } from '../platform/refusal';
import { callPartner } from './callPartner';
import { readRide } from './rideStore';

/** The rider waits for this, and their rating is kept whether or not the partner takes it. */
const RATING_TIMEOUT_MS = 3 * SECOND_MS;

export const rateRide = ({ adapters }: Backend): HttpsFunction =>
  callable(
    'rateRide',
    { secrets: listSecrets(adapters) },
    async ({ rideId, rating }, { riderId }) => {
      const rideDoc = getRideCollection(riderId).doc(rideId);
      const ride = (await rideDoc.get()).data();
      if (!ride) throw refusal('ride_not_found');
      if (ride.status !== 'completed') throw refusal('ride_not_completed');
      if (ride.rating === rating) return {};
      await rideDoc.update({ rating, updatedAt: toIso(Date.now()) });

      // A ride outlives its booking, and can still be rated then.
      const stored = await readRide({ riderId, rideId });
      if (!stored) return {};
      const limits = { adapters, timeoutMs: RATING_TIMEOUT_MS };
      await callPartner(stored.state, limits, async (adapter, call) =>
        adapter.rate?.(call, rating),
      );
      return {};
    },
  );

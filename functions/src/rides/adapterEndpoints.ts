import { idSchema } from '@kitna/core';
import type { HttpsFunction } from 'firebase-functions/https';
import type { Backend } from '../backend';
import { complaintHost } from '../complaints/complaintHost';
import type { AdapterHost } from '../partners/adapter';
import { applyPartnerUpdate } from './rideChanges';
import { changeRide, readRide } from './rideStore';

const adapterHost = (backend: Backend): AdapterHost => ({
  ...complaintHost,
  pushPosition: (ride, position) => adapterHost(backend).pushUpdate(ride, { position }),
  pushUpdate: async ({ riderId, rideId, partnerId }, update) => {
    const news = applyPartnerUpdate(update, Date.now());
    if (!idSchema.array().safeParse([riderId, rideId]).success) return;
    const stored = await readRide({ riderId, rideId });
    // A partner can know nothing of a ride that was never sent to it.
    if (stored?.ride.partnerId !== partnerId || stored.booking.attempts === 0) return;
    await changeRide(stored, news, backend.scheduler);
  },
});

/** The HTTP functions of adapters whose partners call back, by name. */
export const adapterEndpoints = (backend: Backend): Record<string, HttpsFunction> =>
  Object.fromEntries(
    Object.values(backend.adapters).flatMap(adapter =>
      Object.entries(adapter.endpoints?.(adapterHost(backend)) ?? {}),
    ),
  );

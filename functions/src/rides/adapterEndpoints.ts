import type { HttpsFunction } from 'firebase-functions/https';
import type { Backend } from '../backend';
import { complaintHost } from '../complaints/complaintHost';
import type { AdapterHost } from '../partners/adapter';
import { createRideHost } from './rideHost';

/** The HTTP functions of adapters whose partners call back, by name. */
export const createAdapterEndpoints = (backend: Backend): Record<string, HttpsFunction> => {
  const host: AdapterHost = { ...complaintHost, ...createRideHost(backend) };
  return Object.fromEntries(
    Object.values(backend.adapters).flatMap(adapter =>
      Object.entries(adapter.endpoints?.(host) ?? {}),
    ),
  );
};

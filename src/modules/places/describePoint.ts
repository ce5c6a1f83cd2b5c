import { SECOND_MS, stopAt, type Point, type Stop } from '@kitna/core';
import { callFunction } from '../../infrastructure/callables';

const LOOKUP_TIMEOUT_MS = 10 * SECOND_MS;

/** The very same point with a name and an address, or nothing when the lookup fails. */
export const describePoint = async ({ lat, lng }: Point): Promise<Stop | undefined> => {
  const reply = await callFunction('placeSearch', { pin: { lat, lng } }, LOOKUP_TIMEOUT_MS).catch(
    () => undefined,
  );
  const place = reply?.places[0];
  return place && stopAt({ ...place, lat, lng, approx: false });
};

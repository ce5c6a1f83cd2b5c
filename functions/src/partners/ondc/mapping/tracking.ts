import type { RideUpdate } from '@kitna/core';
import * as z from 'zod';
import { gps, maybe } from './fields';

/** A tracker with no fix reports 0, 0. */
const position = gps.refine(({ lat, lng }) => lat !== 0 || lng !== 0);

/** The `message.tracking` of an `on_track`. */
export const trackingSchema = z
  .object({
    location: maybe(z.object({ gps: position })),
    url: maybe(z.url({ protocol: /^https$/ })),
  })
  .transform(({ location, url }): RideUpdate => {
    if (location) return { tracking: 'position', position: location.gps };
    return url ? { tracking: 'page', trackingUrl: url } : { tracking: 'none' };
  });

import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';
import * as z from 'zod';

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

/** Straight-line distance in whole metres, so that a limit is met exactly or not at all. */
export const metresBetween = (from: Point, to: Point): number =>
  Math.round(distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' }));

/** Degrees clockwise from north. */
export const headingBetween = (from: Point, to: Point): number =>
  Math.round(bearing([from.lng, from.lat], [to.lng, to.lat]) + 360) % 360;

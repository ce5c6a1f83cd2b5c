import * as z from 'zod';
import { RIDE_TYPES } from './catalog';
import { pointSchema } from './geo';
import { lineSchema } from './text';
import { isoTimeSchema } from './time';

export const stopSchema = pointSchema.extend({
  /** The whole line, as a partner gets it: "Koramangala, Bengaluru 560034". */
  address: lineSchema(300),
  /** The short title that screens show: "Koramangala", or a saved place's label. */
  name: lineSchema(150).optional(),
  /** The point is only near the place, so the rider checks the pin before booking or saving it. */
  approx: z.boolean().optional(),
});
export type Stop = z.infer<typeof stopSchema>;

export const stopTitle = (stop: Stop): string => stop.name ?? stop.address;

const rentalPackageSchema = z.object({ hours: z.int(), km: z.int() });
export type RentalPackage = z.infer<typeof rentalPackageSchema>;

/** One list for every partner, so that rental quotes compare like for like. */
export const RENTAL_PACKAGES: readonly RentalPackage[] = Array.from({ length: 12 }, (_, index) => ({
  hours: index + 1,
  km: (index + 1) * 10,
}));

export const tripSchema = z.object({
  pickup: stopSchema,
  drop: stopSchema.optional(),
  rideType: z.enum(RIDE_TYPES),
  rentalPackage: rentalPackageSchema.optional(),
  scheduledAt: isoTimeSchema.optional(),
  returnAt: isoTimeSchema.optional(),
});
export type Trip = z.infer<typeof tripSchema>;

export type TripKind = 'intra' | 'inter';

export const withStopsSwapped = (trip: Trip): Trip =>
  trip.drop ? { ...trip, pickup: trip.drop, drop: trip.pickup } : trip;

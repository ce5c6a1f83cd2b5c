import * as z from 'zod';
import { MAX_RUPEES, type Fare } from './fare';
import { pointSchema, type Point } from './geo';
import { withoutUndefined } from './json';
import { fareBreakupSchema, omitIfInvalid, type FareLine } from './offerFacts';
import {
  RIDE_STATUSES,
  TRACKING_MODES,
  type Driver,
  type RideStatus,
  type TrackingMode,
} from './ride';
import { lineSchema } from './text';
import { MAX_ETA_MINUTES, MINUTE_MS, isoTimeSchema, type IsoTime } from './time';

/** What a partner says of a ride. A field left out is unchanged. */
export interface RideUpdate {
  /** `searching` after a driver was assigned means that the driver dropped out. */
  status?: RideStatus;
  /** The partner's own time for this update, so that a late copy cannot undo a newer one. */
  reportedAt?: IsoTime;
  partnerRideId?: string;
  driver?: Driver;
  otp?: string;
  endOtp?: string;
  etaMin?: number;
  position?: Point & { heading?: number };
  tracking?: TrackingMode;
  /** Dropped unless it is https. */
  trackingUrl?: string;
  /** An encoded polyline. */
  route?: string;
  /** The binding estimate, where it differs from the offer. */
  fare?: Fare;
  fareFinal?: number;
  /** The lines of `fareFinal`. Like it, they are stored only for a completed ride. */
  fareBreakup?: FareLine[];
  isPaid?: boolean;
  /** Dropped unless it is https. */
  invoiceUrl?: string;
  cancelFee?: number;
  /** With the status `cancelled`: the party that the partner names. */
  cancelledBy?: 'rider' | 'partner';
}

const MAX_URL_LENGTH = 2000;
const MAX_ROUTE_CHARACTERS = 100_000;
/** A `reportedAt` further ahead would make every later update count as older. */
const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;

const createIntegerSchema = (min: number, max: number): z.ZodType<number> =>
  z.number().nonnegative().transform(Math.round).pipe(z.int().min(min).max(max));

export const reportedPriceSchema = createIntegerSchema(1, MAX_RUPEES);

export const reportedFeeSchema = omitIfInvalid(createIntegerSchema(0, MAX_RUPEES));

export const reportedFareSchema = omitIfInvalid(
  z
    .object({ fareMin: reportedPriceSchema, fareMax: reportedPriceSchema })
    .refine(({ fareMin, fareMax }) => fareMin <= fareMax),
);

export const FALLBACK_DRIVER_NAME = 'Your driver';

const driverSchema = z
  .object({
    name: omitIfInvalid(lineSchema(80)),
    phoneMasked: omitIfInvalid(lineSchema(30).regex(/^\+?[\d ().,-]{3,}$/)),
    vehicle: omitIfInvalid(lineSchema(80)),
    plate: omitIfInvalid(lineSchema(20)),
    rating: omitIfInvalid(z.number().min(1).max(5)),
  })
  .refine(({ name, plate }) => name ?? plate)
  // The rider finds the car by its plate, so a bad name must not take that with it.
  .transform(({ name = FALLBACK_DRIVER_NAME, ...rest }) => ({ name, ...rest }));

const positionSchema = pointSchema
  .extend({ heading: omitIfInvalid(createIntegerSchema(0, 360)) })
  // A tracker with no fix reports 0,0.
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0);

const httpsUrlSchema = z.url({ protocol: /^https$/, normalize: true }).max(MAX_URL_LENGTH);

const updateSchema = z.object({
  status: omitIfInvalid(z.enum(RIDE_STATUSES)),
  reportedAt: omitIfInvalid(isoTimeSchema),
  partnerRideId: omitIfInvalid(lineSchema(200)),
  driver: omitIfInvalid(driverSchema),
  otp: omitIfInvalid(lineSchema(12)),
  endOtp: omitIfInvalid(lineSchema(12)),
  etaMin: omitIfInvalid(createIntegerSchema(0, MAX_ETA_MINUTES)),
  position: omitIfInvalid(positionSchema),
  tracking: omitIfInvalid(z.enum(TRACKING_MODES)),
  trackingUrl: omitIfInvalid(httpsUrlSchema),
  route: omitIfInvalid(
    z
      .string()
      .max(MAX_ROUTE_CHARACTERS)
      .regex(/^[?-~]+$/),
  ),
  fare: reportedFareSchema,
  fareFinal: omitIfInvalid(reportedPriceSchema),
  fareBreakup: omitIfInvalid(fareBreakupSchema),
  isPaid: omitIfInvalid(z.boolean()),
  invoiceUrl: omitIfInvalid(httpsUrlSchema),
  cancelFee: reportedFeeSchema,
  cancelledBy: omitIfInvalid(z.enum(['rider', 'partner'])),
});

/** The valid fields of what an adapter returned; undefined if it is not an update at all. */
export const readRideUpdate = (sent: unknown, now: number): RideUpdate | undefined => {
  const { data: update } = updateSchema.safeParse(sent);
  if (!update) return undefined;
  const { reportedAt, ...undated } = update;
  const isInFuture = reportedAt && Date.parse(reportedAt) > now + MAX_CLOCK_LEAD_MS;
  return withoutUndefined(isInFuture ? undated : update);
};

/** An update's order relative to the latest one applied. */
export type Recency = 'newer' | 'repeated' | 'older';

interface UpdateTimes {
  /** By Kitna's clock: when the partner was asked, or when its push came. */
  heardAt: number;
  reportedAt?: IsoTime;
}

/** Compares `reportedAt` if both have it, and otherwise `heardAt`. It never mixes the two clocks. */
export const getRecency = (update: UpdateTimes, latest: UpdateTimes): Recency => {
  if (!update.reportedAt || !latest.reportedAt)
    return update.heardAt < latest.heardAt ? 'older' : 'newer';
  if (update.reportedAt === latest.reportedAt) return 'repeated';
  return update.reportedAt < latest.reportedAt ? 'older' : 'newer';
};

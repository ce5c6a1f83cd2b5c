import * as z from 'zod';
import type { RideType } from './catalog';
import { MAX_RUPEES } from './fare';
import type { Point } from './geo';
import type { OfferFacts } from './offerFacts';
import { lineSchema } from './text';
import { SECOND_MS, type IsoTime } from './time';

export const PARTNER_TIMEOUT_MS = 8 * SECOND_MS;
export const QUOTE_LIFETIME_MS = 120 * SECOND_MS;

export const VEHICLE_KINDS = ['auto', 'mini', 'sedan', 'suv', 'bus'] as const;
export type VehicleKind = (typeof VEHICLE_KINDS)[number];

const fareEndSchema = z.int().min(1).max(MAX_RUPEES);

export const offerSchema = z
  .object({
    /** The partner's own label. */
    vehicleClass: lineSchema(80),
    vehicleKind: z.enum(VEHICLE_KINDS),
    fareMin: fareEndSchema,
    fareMax: fareEndSchema,
    etaMin: z.int().min(0).optional(),
    surge: z.boolean().default(false),
  })
  .refine(({ fareMin, fareMax }) => fareMin <= fareMax, 'fareMin is above fareMax');
export type Offer = z.infer<typeof offerSchema> & OfferFacts;

interface QuoteOrigin {
  /** The same for the same offer from one search to the next. */
  id: string;
  requestId: string;
  partnerId: string;
  partnerName: string;
  /** The list that the quote belongs to, and the `rideType` that a trip needs to book it. */
  rideType: RideType;
}

export interface PricedQuote extends QuoteOrigin, Offer {
  status: 'ok';
  paymentMethods: string[];
  needsLink: boolean;
  /** The partner's adapter can pass a note on to the driver. */
  acceptsNote?: boolean;
  expiresAt: IsoTime;
}

export type UnavailableReason = 'timeout' | 'refused' | 'error' | 'no_vehicles' | 'invalid';

export interface UnavailableQuote extends QuoteOrigin {
  status: 'unavailable';
  reason: UnavailableReason;
}

export type Quote = PricedQuote | UnavailableQuote;

export const isPriced = (quote: Quote): quote is PricedQuote => quote.status === 'ok';

type OfferClass = Pick<Offer, 'vehicleKind' | 'vehicleClass'>;

/** Identifies an offer among those of one partner. */
export const getClassKey = ({ vehicleKind, vehicleClass }: OfferClass): string =>
  `${vehicleKind}:${vehicleClass.toLowerCase()}`;

export const offerId = (partnerId: string, offer: OfferClass): string =>
  `${partnerId}:${getClassKey(offer)}`;

export interface NearbyVehicle extends Point {
  /** Stable between refreshes, so that its marker moves instead of blinking. */
  id: string;
  partnerId: string;
  vehicleKind: VehicleKind;
  heading: number;
}

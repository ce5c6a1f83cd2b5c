import * as z from 'zod';
import { mobileSchema } from './account';
import { RIDE_TYPES, type RideType } from './catalog';
import { MAX_RUPEES } from './fare';
import { COMPLAINT_DECISIONS, complaintFormSchema } from './complaint';
import { pointSchema } from './geo';
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH, type FoundPlace } from './place';
import { offerSchema, type NearbyVehicle, type PricedQuote, type Quote } from './quote';
import { MAX_NOTE_LENGTH } from './ride';
import { getExtraRideTypes } from './rideTypes';
import { idSchema, lineSchema, normalizeLine } from './text';
import type { IsoTime } from './time';
import { tripSchema, type TripKind } from './trip';

export const REGION = 'asia-south1';

const nothing = z.object({});
const ofRide = z.object({ rideId: idSchema });
const ofPartner = z.object({ partnerId: idSchema });

/** A note for the driver. A blank one parses as the empty string, which means no note. */
export const noteSchema = z
  .string()
  .overwrite(normalizeLine)
  .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`);

/** What each callable takes. */
export const requestSchemas = {
  ensureUser: nothing,
  getQuotes: tripSchema
    .extend({
      partnerId: idSchema.optional(),
      extraRideTypes: z.array(z.enum(RIDE_TYPES)).max(1).optional(),
    })
    .refine(
      ({ rideType, extraRideTypes = [] }) =>
        extraRideTypes.every(extra => getExtraRideTypes(rideType).includes(extra)),
      "extraRideTypes may only be ['auto'] for a cab trip or ['cab'] for an auto trip",
    ),
  placeSearch: z.union([
    z.object({
      text: lineSchema(MAX_SEARCH_LENGTH).min(MIN_SEARCH_LENGTH),
      near: pointSchema.optional(),
    }),
    z.object({ pin: pointSchema }),
  ]),
  nearbyVehicles: pointSchema,
  linkPartner: ofPartner,
  unlinkPartner: ofPartner,
  bookRide: z.object({
    trip: tripSchema,
    /** The offer and the fare that the rider agreed to. It is consent, never a price. */
    quote: offerSchema.safeExtend({ partnerId: idSchema }),
    paymentMethod: lineSchema(40),
    phone: mobileSchema,
    note: noteSchema.optional(),
    /** The same key twice gives the same ride. */
    bookingKey: idSchema,
  }),
  cancelRide: ofRide.extend({
    acceptedFee: z.int().min(0).max(MAX_RUPEES).optional(),
    acceptsUnknownFee: z.boolean().optional(),
    /** Answer `fee_due` even for ₹0, and cancel nothing. */
    feeOnly: z.boolean().optional(),
  }),
  keepRide: ofRide.extend({
    /** The ride's `offeredFare`, if the rider accepts it. */
    acceptedFare: z.object({ fareMin: z.int(), fareMax: z.int() }).optional(),
  }),
  closeRide: ofRide,
  rateRide: ofRide.extend({ rating: z.int().min(1).max(5) }),
  createShareLink: ofRide,
  getHelpOptions: ofPartner,
  raiseComplaint: complaintFormSchema.extend({
    rideId: idSchema,
    /** The same key twice gives the same complaint. */
    complaintKey: idSchema,
  }),
  decideComplaint: z.object({ complaintId: idSchema, decision: z.enum(COMPLAINT_DECISIONS) }),
  deleteAccount: nothing,
};

type Nothing = Record<string, never>;

/** What each callable gives. */
export interface Replies {
  ensureUser: { serverTime: IsoTime };
  getQuotes: { quotes: Quote[] };
  /** `hint` tells the rider what to paste instead of a link or code that holds no location. */
  placeSearch: { places: FoundPlace[]; hint?: string };
  /** `retryAfterMs` is set where no partner has nearby vehicles. */
  nearbyVehicles: { vehicles: NearbyVehicle[]; retryAfterMs?: number };
  linkPartner: { url: string };
  unlinkPartner: Nothing;
  bookRide:
    { outcome: 'booked'; rideId: string } | { outcome: 'price_changed'; quote: PricedQuote };
  /**
   * A `fee` of null means that the partner would not say. After `cancelling`, the result arrives
   * on the ride.
   */
  cancelRide:
    | { outcome: 'cancelled' }
    | { outcome: 'cancelling' }
    | { outcome: 'fee_due'; fee: number | null };
  keepRide: Nothing;
  closeRide: Nothing;
  rateRide: Nothing;
  createShareLink: { url: string };
  getHelpOptions: { takesComplaints: boolean };
  raiseComplaint: { complaintId: string };
  decideComplaint: Nothing;
  deleteAccount: Nothing;
}

/**
 * The first chunk of a streamed `getQuotes`. One `{quotes}` for each partner follows, and the final
 * result's `quotes` is empty.
 */
export interface QuotesOpening {
  asking: { id: string; name: string; rideTypes: RideType[] }[];
  serverTime: IsoTime;
  tripKind: TripKind;
}

export type QuotesChunk = QuotesOpening | Replies['getQuotes'];

export type CallableName = keyof typeof requestSchemas;
export type RequestOf<Name extends CallableName> = z.input<(typeof requestSchemas)[Name]>;
export type CheckedRequestOf<Name extends CallableName> = z.output<(typeof requestSchemas)[Name]>;

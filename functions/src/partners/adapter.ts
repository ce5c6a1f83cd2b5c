import type {
  City,
  Fare,
  NearbyVehicle,
  Offer,
  Partner,
  Point,
  RideStatus,
  RideType,
  RideUpdate,
  TrackingMode,
  Trip,
  TripKind,
} from '@kitna/core';
import type { HttpsFunction, HttpsOptions } from 'firebase-functions/https';
import type { ComplaintAdapter, ComplaintHost } from './complaintAdapter';

/** Must be serializable as JSON. */
export type AdapterData = Record<string, unknown>;

export interface PartnerCall {
  partner: Partner;
  riderId: string;
  signal: AbortSignal;
  /** The rider's token with this partner, if linked. Each use costs a read. */
  token: () => Promise<string | undefined>;
}

/** One object for a whole comparison, so an adapter can key a shared upstream search on it. */
export interface Search {
  id: string;
  trip: Trip;
  /**
   * `trip.rideType`, then any other that the comparison covers: `['cab', 'auto']`. One `quote` call
   * answers for all, and Kitna assigns each offer to a ride type by its `vehicleKind`.
   */
  rideTypes: RideType[];
  tripKind: TripKind;
  city: City;
  /** Aborts once every partner has answered or timed out. */
  signal: AbortSignal;
}

export interface PartnerOffer extends Offer {
  /** What the adapter needs to book this offer. It never leaves the server. */
  ref?: AdapterData;
}

export interface RideCall extends PartnerCall {
  /** Also the idempotency key of the partner's booking. */
  rideId: string;
  /** The `partnerRideId` of the latest update that had one. */
  partnerRideId?: string;
  /** The stored status when the call began, which includes the effect of pushed updates. */
  rideStatus: RideStatus;
  /** Epoch ms of the last update that had a status, polled or pushed. Absent before the first. */
  statusHeardAt?: number;
  /** True if `follow` must ask the partner for the status, and not rely on its pushes. */
  needsStatus: boolean;
  /** The `tracking` of the latest update that had one. */
  tracking?: TrackingMode;
  trip: Trip;
  /** The adapter's server-only state for this ride, starting as the booked offer's `ref`. */
  state: AdapterData;
  /**
   * Stores these top-level fields of `state`. Record each step before sending it. During `book` it
   * rejects, after storing, if the ride is no longer to be booked.
   */
  saveState: (fields: AdapterData) => Promise<void>;
}

export interface Order {
  offer: Offer;
  paymentMethod: string;
  rider: { name: string; phone: string };
  /** The rider's note for the driver. Only an adapter with `acceptsNote` gets one. */
  note?: string;
  /** To be asked before confirming, by an adapter whose partner states its fare only while booking. */
  acceptsFare: (fare: Fare) => boolean;
}

export type { RideUpdate };

export type BookingResult =
  | { outcome: 'booked'; update: RideUpdate }
  | { outcome: 'price_changed'; fare: Fare }
  | { outcome: 'no_driver' };

/** `abandoned`: Kitna gave up on the booking for a technical reason. */
export type CancelCause = 'rider' | 'no_driver' | 'abandoned';

export interface CancelRequest {
  cause: CancelCause;
  /** The highest fee, in rupees, that the rider has accepted. An unstated fee does not exceed it. */
  maxFee: number;
}

export type CancelResult =
  /** The partner holds no live booking. `fee` is absent if the partner did not state one. */
  | { outcome: 'cancelled'; fee?: number }
  /** `book` has not reached the step that creates a booking, and `saveState` will now stop it. */
  | { outcome: 'not_booked' }
  /** The booking is unchanged. */
  | { outcome: 'fee_above_limit'; fee: number };

export interface AccountLinking {
  /** The partner's page, which ends at `callbackUrl` with `state`, and `code` or `error`. */
  consentUrl: (partner: Partner, link: { state: string; callbackUrl: string }) => string;
  exchangeCode: (call: PartnerCall, code: string) => Promise<string>;
  /** Called when the rider unlinks or deletes their account. A failure is not retried. */
  revokeToken?: (call: PartnerCall, token: string) => Promise<void>;
}

export interface PushTarget {
  riderId: string;
  rideId: string;
  partnerId: string;
}

/** What Kitna offers an adapter whose partners call back. */
export interface AdapterHost extends ComplaintHost {
  /** Applies `update` at once. It is ignored unless the ride exists and is that partner's. */
  pushUpdate: (ride: PushTarget, update: RideUpdate) => Promise<void>;
  /** Costs a read. Undefined unless the ride exists and is that partner's. */
  getRideStatus: (ride: PushTarget) => Promise<RideStatus | undefined>;
  /** Like `pushUpdate` with only a position, but it usually costs one write and no read. */
  pushPosition: (ride: PushTarget, position: NonNullable<RideUpdate['position']>) => Promise<void>;
}

/**
 * One protocol by which partners are reached. Kitna validates whatever an adapter returns, and
 * rounds its fares to the rupee.
 * Throw `PartnerRefusal` for a definite no; any other error means that the outcome is unknown.
 */
export interface PartnerAdapter {
  quote: (call: PartnerCall, search: Search) => Promise<PartnerOffer[]>;
  book: (call: RideCall, order: Order) => Promise<BookingResult>;
  /**
   * Never changes the booking. Resolves to null when the partner holds no booking for this ride,
   * and to `{}` when a partner that pushes its updates has nothing new.
   */
  follow: (call: RideCall) => Promise<RideUpdate | null>;
  /** In rupees; null when the partner will not say. */
  cancellationFee: (call: RideCall) => Promise<number | null>;
  /**
   * Must not cancel if the partner states a fee above `maxFee`. Safe to repeat, and to call when
   * the partner holds no booking or `book` was interrupted.
   */
  cancel: (call: RideCall, request: CancelRequest) => Promise<CancelResult>;
  /** True if `book` passes `Order.note` on to the driver. */
  acceptsNote?: boolean;
  nearby?: (call: PartnerCall, point: Point) => Promise<Omit<NearbyVehicle, 'partnerId'>[]>;
  link?: AccountLinking;
  rate?: (call: RideCall, rating: number) => Promise<void>;
  complaints?: ComplaintAdapter;
  /** Removes whatever the adapter itself stored about a rider. */
  forgetRider?: (riderId: string) => Promise<void>;
  /** HTTP functions to deploy, by name. */
  endpoints?: (host: AdapterHost) => Record<string, HttpsFunction>;
  /** Bound to every function that calls partners. */
  secrets?: HttpsOptions['secrets'];
}

/** What the operations command checks, since a partner that does not fit would never quote. */
export interface AdapterNeeds {
  name: string;
  rideTypes: RideType[];
  links: boolean;
  /** What the protocol calls the id that every partner must have, if there is one. */
  externalId?: string;
}

/** By the name that a partner's `adapter` field gives. */
export type Adapters = Readonly<Record<string, PartnerAdapter>>;

class UnknownAdapterError extends Error {}

export const getAdapter = (partner: Partner, adapters: Adapters): PartnerAdapter => {
  const adapter = adapters[partner.adapter];
  if (adapter) return adapter;
  throw new UnknownAdapterError(`Partner "${partner.id}" has unknown adapter "${partner.adapter}"`);
};

export const takesComplaints = (partner: Partner, adapters: Adapters): boolean =>
  adapters[partner.adapter]?.complaints !== undefined;

export const listSecrets = (adapters: Adapters): HttpsOptions['secrets'] =>
  Object.values(adapters).flatMap(adapter => adapter.secrets ?? []);

/** The partner answered, and the answer was no. */
export class PartnerRefusal extends Error {}

/** The partner no longer honours the rider's token. */
export class TokenRefusal extends PartnerRefusal {}

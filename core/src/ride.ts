import type { Fare } from './fare';
import type { Point } from './geo';
import type { FareLine, OfferFacts } from './offerFacts';
import type { VehicleKind } from './quote';
import { MINUTE_MS, SECOND_MS, type IsoTime } from './time';
import type { Trip, TripKind } from './trip';

export const UNFINISHED_STATUSES = ['searching', 'assigned', 'arriving', 'on_trip'] as const;
export const UNRIDDEN_STATUSES = ['cancelled', 'no_driver', 'failed'] as const;
export const RIDE_STATUSES = [...UNFINISHED_STATUSES, 'completed', ...UNRIDDEN_STATUSES] as const;
export type RideStatus = (typeof RIDE_STATUSES)[number];

/** How often the server asks the partner about an active ride. */
export const POLL_INTERVAL_MS = 5 * SECOND_MS;
export const DRIVER_SEARCH_MS = 180 * SECOND_MS;
export const SILENCE_LIMIT_MS = 15 * MINUTE_MS;
export const ACTIVE_BEFORE_SCHEDULE_MS = 30 * MINUTE_MS;

/** The stages of the progress bar, on Live ride and on the shared trip page. */
export const RIDE_STAGES: readonly { status: RideStatus; label: string }[] = [
  { status: 'assigned', label: 'Assigned' },
  { status: 'arriving', label: 'Arriving' },
  { status: 'on_trip', label: 'On trip' },
  { status: 'completed', label: 'Completed' },
];

export const MAX_NOTE_LENGTH = 120;

/** What a partner gives to follow the vehicle: positions, a page of its own, or nothing. */
export const TRACKING_MODES = ['position', 'page', 'none'] as const;
export type TrackingMode = (typeof TRACKING_MODES)[number];

export interface Driver {
  name: string;
  phoneMasked?: string;
  vehicle?: string;
  plate?: string;
  rating?: number;
}

/** Why a ride ended, where its status and `cancelledBy` do not say. */
export type EndReason =
  | 'partner_refused'
  | 'price_changed'
  | 'link_expired'
  | 'driver_dropped'
  | 'partner_silent'
  | 'not_sent'
  | 'closed_by_rider'
  | 'closed_while_cancelling';

export type CancelFailure = 'unanswered' | 'refused' | 'link_expired' | 'trip_started';

/** A cancellation that the partner has not agreed to, so a driver may still come. */
export type RideCancellation =
  /** Kitna is sending it, with retries. */
  | { state: 'pending'; requestedAt: IsoTime }
  /** The partner's `fee` is above the accepted one, so nothing was cancelled. */
  | { state: 'fee_due'; fee: number }
  | { state: 'failed'; reason: CancelFailure };

/** `users/{uid}/rides/{id}`. Its fare range is the one that was booked. */
export interface Ride extends Fare, OfferFacts {
  id: string;
  userId: string;
  quoteId: string;
  partnerId: string;
  partnerName: string;
  partnerRideId?: string;
  status: RideStatus;
  trip: Trip;
  tripKind: TripKind;
  vehicleClass: string;
  vehicleKind: VehicleKind;
  paymentMethod: string;
  /** The rider's note for the driver. Absent if the partner's adapter cannot pass it on. */
  note?: string;
  driver?: Driver;
  otp?: string;
  /** The code that the rider gives the driver to end a rental. */
  endOtp?: string;
  tracking?: TrackingMode;
  /** The partner's own tracking page. Always https. */
  trackingUrl?: string;
  /** To the pickup, and to the drop once on the trip. */
  etaMin?: number;
  /** The partner's encoded polyline from pickup to drop. */
  route?: string;
  /** Set while a driver is being looked for, the first or a replacement. */
  driverDeadline?: IsoTime;
  /** The driver search ran out, and cancelling costs this fee. The rider pays it or waits. */
  noDriverFee?: number;
  /** A driver has dropped out or been replaced at some point. */
  driverChanged?: boolean;
  /** The driver has dropped out, and the partner is looking for another. */
  isReplacingDriver?: boolean;
  /** The booking call got no answer, and Kitna is asking the partner whether it took effect. */
  isOutcomeUnknown?: boolean;
  /** Can outlast the ride, when the ride ended without the partner's agreement. */
  cancellation?: RideCancellation;
  /** When the partner was last heard from, set only while it is silent. */
  silentSince?: IsoTime;
  fareFinal?: number;
  /** The lines of `fareFinal`. */
  fareBreakup?: FareLine[];
  isPaid?: boolean;
  /** Always https. */
  invoiceUrl?: string;
  /** Absent when unknown, which is not ₹0. */
  cancelFee?: number;
  cancelledBy?: 'rider' | 'partner';
  endReason?: EndReason;
  /** A higher price that the rider has not accepted: on an unfinished or `price_changed` ride. */
  offeredFare?: Fare;
  rating?: number;
  createdAt: IsoTime;
  updatedAt: IsoTime;
  /** When Kitna learned that the partner holds the booking. */
  confirmedAt?: IsoTime;
  startedAt?: IsoTime;
  endedAt?: IsoTime;
  /** An ended ride keeps SOS, the plate and sharing until this time. `closeRide` removes it. */
  safetyUntil?: IsoTime;
}

/** `users/{uid}/ridePositions/{rideId}` */
export interface RidePosition extends Point {
  rideId: string;
  heading: number;
  at: IsoTime;
}

export const isUnfinished = ({ status }: Pick<Ride, 'status'>): boolean =>
  UNFINISHED_STATUSES.some(unfinished => unfinished === status);

export const isCancellable = (ride: Pick<Ride, 'status'>): boolean =>
  isUnfinished(ride) && ride.status !== 'on_trip';

/** Far enough ahead that it is not yet the rider's one active ride. */
export const isScheduled = (ride: Ride, now: number): boolean =>
  isCancellable(ride) &&
  ride.trip.scheduledAt !== undefined &&
  Date.parse(ride.trip.scheduledAt) - now > ACTIVE_BEFORE_SCHEDULE_MS;

export const startOf = (ride: Ride): number => Date.parse(ride.trip.scheduledAt ?? ride.createdAt);

/** When two rides meet, the one under way stays active and the other comes next. */
export const activeRideOf = (rides: readonly Ride[], now: number): Ride | undefined => {
  const due = rides
    .filter(ride => isUnfinished(ride) && !isScheduled(ride, now))
    .sort((a, b) => startOf(a) - startOf(b));
  return due.find(ride => ride.status === 'on_trip') ?? due[0];
};

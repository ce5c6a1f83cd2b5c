import { EventEmitter } from 'node:events';
import {
  isCancellable,
  isUnfinished,
  MINUTE_MS,
  SECOND_MS,
  type Offer,
  type RideStatus,
  type Trip,
} from '@kitna/core';
import { wholeBetween } from './chance';
import { LATE_CANCEL_FEE } from './pricing';
import { behaviourOf } from './scenarios';

interface BookingRequest {
  rideId: string;
  riderId: string;
  partnerId: string;
  trip: Trip;
  offer: Offer;
  paymentMethod?: string;
  rider?: { name: string; phone: string };
  note?: string;
}

export interface Booking extends BookingRequest {
  partnerRideId: string;
  status: RideStatus;
  /** When the status began, in epoch milliseconds. */
  since: number;
  driversDropped: number;
  /** How often it was asked for. Asking again books nothing more. */
  requests: number;
  cancelledBy?: 'rider' | 'partner';
  cancelFee?: number;
  rating?: number;
}

/** How long each status lasts when the driver is `auto`: about two minutes in all. */
const STAGES: Partial<Record<RideStatus, { lastsMs: number; next: RideStatus }>> = {
  searching: { lastsMs: 6 * SECOND_MS, next: 'assigned' },
  assigned: { lastsMs: 20 * SECOND_MS, next: 'arriving' },
  arriving: { lastsMs: 25 * SECOND_MS, next: 'on_trip' },
  on_trip: { lastsMs: 65 * SECOND_MS, next: 'completed' },
};

const DEFAULT_RIDE_MS = Object.values(STAGES).reduce((sum, { lastsMs }) => sum + lastsMs, 0);

const bookings = new Map<string, Booking>();

export const bookingEvents = new EventEmitter<{ change: [Booking] }>();

const moveTo = (booking: Booking, status: RideStatus): void => {
  Object.assign(booking, { status, since: Date.now() });
  bookingEvents.emit('change', booking);
};

export const findBooking = (rideId: string): Booking | undefined => bookings.get(rideId);

/** Oldest first. */
export const listBookings = (riderId: string): Booking[] =>
  [...bookings.values()].filter(booking => booking.riderId === riderId);

const scaleFare = (offer: Offer, factor: number): Offer => ({
  ...offer,
  fareMin: Math.round(offer.fareMin * factor),
  fareMax: Math.round(offer.fareMax * factor),
});

export const book = (request: BookingRequest): Booking => {
  const { rideId, riderId, partnerId } = request;
  const { confirmPriceFactor = 1 } = behaviourOf(riderId, partnerId);
  const booking = bookings.get(rideId) ?? {
    ...request,
    offer: scaleFare(request.offer, confirmPriceFactor),
    partnerRideId: `${partnerId.slice(0, 3).toUpperCase()}-${wholeBetween(1e7, 1e8 - 1, rideId)}`,
    status: 'searching',
    since: Date.now(),
    driversDropped: 0,
    requests: 0,
  };
  booking.requests += 1;
  bookings.set(rideId, booking);
  return booking;
};

export const advanceBooking = (booking: Booking): void => {
  const stage = STAGES[booking.status];
  if (stage) moveTo(booking, stage.next);
};

export const dropDriver = (booking: Booking): void => {
  if (booking.status === 'searching' || !isCancellable(booking)) return;
  booking.driversDropped += 1;
  moveTo(booking, 'searching');
};

export const doubleFare = (booking: Booking): void => {
  booking.offer = scaleFare(booking.offer, 2);
  bookingEvents.emit('change', booking);
};

/** Null when the partner will not say. */
export const feeOf = ({ riderId, partnerId, status }: Booking): number | null => {
  const usualFee = status === 'arriving' ? LATE_CANCEL_FEE : 0;
  const { cancelFee = usualFee } = behaviourOf(riderId, partnerId);
  return cancelFee;
};

export const cancelBooking = (booking: Booking, by: 'rider' | 'partner'): void => {
  if (!isUnfinished(booking)) return;
  booking.cancelledBy = by;
  booking.cancelFee = by === 'rider' ? (feeOf(booking) ?? undefined) : 0;
  moveTo(booking, 'cancelled');
};

/** A scheduled ride's driver is known early, and sets off only when its time comes. */
export const waitsForItsTime = ({ status, trip }: Booking): boolean =>
  status === 'assigned' &&
  trip.scheduledAt !== undefined &&
  Date.parse(trip.scheduledAt) > Date.now();

/** How much of its present status the booking has been through, from 0 to 1. */
export const stageProgress = ({ status, since, riderId, partnerId }: Booking): number => {
  const { rideMinutes } = behaviourOf(riderId, partnerId);
  const timeScale = rideMinutes ? (rideMinutes * MINUTE_MS) / DEFAULT_RIDE_MS : 1;
  return Math.min(1, (Date.now() - since) / ((STAGES[status]?.lastsMs ?? Infinity) * timeScale));
};

/** Moves on every ride that plays by itself and has spent long enough in its status. */
export const playBookings = (): void => {
  for (const booking of bookings.values()) {
    const { driver = 'auto' } = behaviourOf(booking.riderId, booking.partnerId);
    const isDue = stageProgress(booking) === 1 && !waitsForItsTime(booking);
    if (driver === 'auto' && isDue) advanceBooking(booking);
  }
};

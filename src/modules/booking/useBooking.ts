import type { PricedQuote, RequestOf, Ride } from '@kitna/core';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { getServerTime } from '../../infrastructure/clock';
import {
  getFailureReason,
  isOutcomeUnknown,
  type FailureReason,
} from '../../infrastructure/failures';
import { useKnownRides } from '../rides';
import { bookRide } from './bookingApi';
import {
  isRideCreatedSince,
  useLatestRideAfterTimeout,
  type BookingAttempt,
} from './bookingAttempt';
import { useBookingStore } from './useBookingStore';

const { setUnresolvedAttempt } = useBookingStore.getState();

/** A retry that fails with one of these says nothing about the outcome of an earlier request. */
const INCONCLUSIVE_FAILURES: FailureReason[] = ['offline', 'unreachable', 'rate_limited'];

export type Order = Omit<RequestOf<'bookRide'>, 'bookingKey'>;

/** `outcome_unknown`: a request got no response. `not_booked`: it turned out to create no ride. */
export type BookingFailure = FailureReason | 'outcome_unknown' | 'not_booked';

interface BookingOutcome {
  busy?: boolean;
  rideId?: string;
  failure?: BookingFailure;
}

export interface Booking extends BookingOutcome {
  book: (order: Order) => void;
  clearFailure: () => void;
}

/**
 * One attempt to book an offer. Every retry sends the same `bookingKey`, so the server creates at
 * most one ride.
 */
export const useBooking = (quoteId: string, onPriceRise: (quote: PricedQuote) => void): Booking => {
  const [bookingKey] = useState(() => randomUUID());
  const [outcome, setOutcome] = useState<BookingOutcome>({});
  const [attempt, setAttempt] = useState<BookingAttempt>();
  const [hasLostResponse, setHasLostResponse] = useState(false);
  // Taps can come faster than renders.
  const isSendingRef = useRef(false);

  const rides = useKnownRides();
  const isBookedRide = (ride: Ride): boolean =>
    ride.quoteId === quoteId && isRideCreatedSince(ride, attempt);
  // The ride may arrive before the reply does, or when the reply has been lost.
  const rideId = outcome.rideId ?? rides.find(isBookedRide)?.id;

  useLatestRideAfterTimeout(hasLostResponse && !outcome.busy ? attempt : undefined, latestRides => {
    const ride = latestRides.find(isBookedRide);
    setHasLostResponse(false);
    setOutcome(ride ? { busy: true, rideId: ride.id } : { failure: 'not_booked' });
  });

  // Home takes the attempt over if this screen or the app closes before its outcome is known.
  const isUnresolved = !rideId && (outcome.busy || hasLostResponse);
  useEffect(() => {
    if (attempt) setUnresolvedAttempt(isUnresolved ? attempt : undefined);
  }, [attempt, isUnresolved]);

  const sendOrder = async (order: Order): Promise<BookingOutcome> => {
    const sentAt = getServerTime();
    setAttempt({
      ...(attempt ?? { firstSentAt: sentAt, previousRideIds: rides.map(ride => ride.id) }),
      lastSentAt: sentAt,
    });
    try {
      const reply = await bookRide({ ...order, bookingKey });
      setHasLostResponse(false);
      if (reply.outcome === 'booked') return { busy: true, rideId: reply.rideId };
      onPriceRise(reply.quote);
      return {};
    } catch (error) {
      const failure = getFailureReason(error);
      if (isOutcomeUnknown(error)) setHasLostResponse(true);
      else if (!INCONCLUSIVE_FAILURES.includes(failure)) setHasLostResponse(false);
      return { failure };
    } finally {
      isSendingRef.current = false;
    }
  };

  return {
    busy: outcome.busy,
    rideId,
    failure: hasLostResponse ? 'outcome_unknown' : outcome.failure,
    clearFailure: () => setOutcome({ ...outcome, failure: undefined }),
    book: order => {
      if (isSendingRef.current) return;
      isSendingRef.current = true;
      setOutcome({ busy: true });
      void sendOrder(order).then(setOutcome);
    },
  };
};

import { MINUTE_MS, type PricedQuote, type RequestOf, type Ride } from '@kitna/core';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { getServerTime } from '../../infrastructure/clock';
import {
  getFailureReason,
  isOutcomeUnknown,
  type FailureReason,
} from '../../infrastructure/failures';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import { useKnownRides } from '../rides';
import { bookRide, subscribeToLatestRide } from './bookingApi';

/** The timeout of the `bookRide` function, after which a request can no longer create a ride. */
const SERVER_TIMEOUT_MS = MINUTE_MS;
/** The maximum error of `getServerTime`. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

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

interface FirstRequest {
  /** Server time. */
  sentAt: number;
  previousRideIds: string[];
}

/**
 * One attempt to book an offer. Every retry sends the same `bookingKey`, so the server creates at
 * most one ride.
 */
export const useBooking = (quoteId: string, onPriceRise: (quote: PricedQuote) => void): Booking => {
  const [bookingKey] = useState(() => randomUUID());
  const [outcome, setOutcome] = useState<BookingOutcome>({});
  const [firstRequest, setFirstRequest] = useState<FirstRequest>();
  // The server time at which the latest request without a response was sent.
  const [unansweredAt, setUnansweredAt] = useState<number>();
  // Taps can come faster than renders.
  const isSendingRef = useRef(false);

  const rides = useKnownRides();
  const isBookedRide = (ride: Ride): boolean =>
    firstRequest !== undefined &&
    ride.quoteId === quoteId &&
    Date.parse(ride.createdAt) > firstRequest.sentAt - CLOCK_TOLERANCE_MS &&
    !firstRequest.previousRideIds.includes(ride.id);

  const resolveUnknownOutcome = useEffectEvent((latestRides: Ride[]) => {
    const rideId = latestRides.find(isBookedRide)?.id;
    setUnansweredAt(undefined);
    setOutcome(rideId ? { busy: true, rideId } : { failure: 'not_booked' });
  });
  useEffect(() => {
    if (unansweredAt === undefined || outcome.busy) return;
    let unsubscribe: Unsubscribe | undefined;
    // An open listener is silent on a dead connection too, so only a new one proves an absence.
    const checkLatestRide = (): void => {
      unsubscribe = subscribeToLatestRide({
        onResult: ({ status, data }) => status === 'live' && resolveUnknownOutcome(data),
      });
    };
    const timer = setTimeout(checkLatestRide, unansweredAt + SERVER_TIMEOUT_MS - getServerTime());
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }, [unansweredAt, outcome.busy]);

  const sendOrder = async (order: Order): Promise<BookingOutcome> => {
    const sentAt = getServerTime();
    setFirstRequest(firstRequest ?? { sentAt, previousRideIds: rides.map(ride => ride.id) });
    try {
      const reply = await bookRide({ ...order, bookingKey });
      setUnansweredAt(undefined);
      if (reply.outcome === 'booked') return { busy: true, rideId: reply.rideId };
      onPriceRise(reply.quote);
      return {};
    } catch (error) {
      const failure = getFailureReason(error);
      if (isOutcomeUnknown(error)) setUnansweredAt(sentAt);
      else if (!INCONCLUSIVE_FAILURES.includes(failure)) setUnansweredAt(undefined);
      return { failure };
    } finally {
      isSendingRef.current = false;
    }
  };

  return {
    busy: outcome.busy,
    // The ride may arrive before the reply does, or when the reply has been lost.
    rideId: outcome.rideId ?? rides.find(isBookedRide)?.id,
    failure: unansweredAt === undefined ? outcome.failure : 'outcome_unknown',
    clearFailure: () => setOutcome({ ...outcome, failure: undefined }),
    book: order => {
      if (isSendingRef.current) return;
      isSendingRef.current = true;
      setOutcome({ busy: true });
      void sendOrder(order).then(setOutcome);
    },
  };
};

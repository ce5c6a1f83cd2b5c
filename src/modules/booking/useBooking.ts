import type { PricedQuote, RequestOf } from '@kitna/core';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { getFailureReason, type FailureReason } from '../../infrastructure/failures';
import { useUnfinishedRides } from '../rides';
import { bookRide } from './bookingApi';

export type Order = Omit<RequestOf<'bookRide'>, 'bookingKey'>;

interface BookingState {
  busy?: boolean;
  rideId?: string;
  failure?: FailureReason;
}

export interface Booking extends BookingState {
  book: (order: Order) => void;
  clearFailure: () => void;
}

/**
 * One attempt to book an offer. Every retry sends the same `bookingKey`, so the server creates at
 * most one ride.
 */
export const useBooking = (quoteId: string, onPriceRise: (quote: PricedQuote) => void): Booking => {
  const [bookingKey] = useState(() => randomUUID());
  const [outcome, setOutcome] = useState<BookingState>({});
  // Taps can come faster than renders.
  const isSendingRef = useRef(false);

  const rides = useUnfinishedRides();
  const [previousRideIds, setPreviousRideIds] = useState<string[]>();
  // The ride may show up before the reply does, or when the reply has been lost.
  const bookedRide =
    previousRideIds &&
    rides.find(ride => ride.quoteId === quoteId && !previousRideIds.includes(ride.id));

  const sendOrder = async (order: Order): Promise<BookingState> => {
    try {
      const reply = await bookRide({ ...order, bookingKey });
      if (reply.outcome === 'booked') return { busy: true, rideId: reply.rideId };
      onPriceRise(reply.quote);
      return {};
    } catch (error) {
      return { failure: getFailureReason(error) };
    } finally {
      isSendingRef.current = false;
    }
  };

  return {
    rideId: bookedRide?.id,
    ...outcome,
    clearFailure: () => setOutcome({ ...outcome, failure: undefined }),
    book: order => {
      if (isSendingRef.current) return;
      isSendingRef.current = true;
      setPreviousRideIds(previousRideIds ?? rides.map(ride => ride.id));
      setOutcome({ busy: true });
      void sendOrder(order).then(setOutcome);
    },
  };
};

import type { PricedQuote, RequestOf } from '@kitna/core';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { callFunction } from '../../infrastructure/callables';
import { getFailureReason, type FailureReason } from '../../infrastructure/failures';
import { useUnfinishedRides } from '../rides';

export type Order = Omit<RequestOf<'bookRide'>, 'bookingKey'>;

interface Outcome {
  busy?: boolean;
  rideId?: string;
  failure?: FailureReason;
}

export interface Booking extends Outcome {
  book: (order: Order) => void;
  clearFailure: () => void;
}

/**
 * One attempt to book an offer. Every try sends the same key, so however many of them reach the
 * server there is one ride.
 */
export const useBooking = (quoteId: string, onPriceRise: (quote: PricedQuote) => void): Booking => {
  const [bookingKey] = useState(() => randomUUID());
  const [outcome, setOutcome] = useState<Outcome>({});
  // Taps can come faster than renders.
  const sending = useRef(false);

  const rides = useUnfinishedRides();
  const [earlierIds, setEarlierIds] = useState<string[]>();
  // The ride may show up before the reply does, or when the reply has been lost.
  const written =
    earlierIds && rides.find(ride => ride.quoteId === quoteId && !earlierIds.includes(ride.id));

  const send = async (order: Order): Promise<Outcome> => {
    try {
      const reply = await callFunction('bookRide', { ...order, bookingKey });
      if (reply.outcome === 'booked') return { busy: true, rideId: reply.rideId };
      onPriceRise(reply.quote);
      return {};
    } catch (error) {
      return { failure: getFailureReason(error) };
    } finally {
      sending.current = false;
    }
  };

  return {
    rideId: written?.id,
    ...outcome,
    clearFailure: () => setOutcome({ ...outcome, failure: undefined }),
    book: order => {
      if (sending.current) return;
      sending.current = true;
      setEarlierIds(earlierIds ?? rides.map(ride => ride.id));
      setOutcome({ busy: true });
      void send(order).then(setOutcome);
    },
  };
};

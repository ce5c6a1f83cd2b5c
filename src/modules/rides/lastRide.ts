import type { Ride } from '@kitna/core';
import { limit, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { watchQuery } from '../../infrastructure/listeners';
import { createRiderCopy } from '../../infrastructure/riderStores';
import { riderCollection } from '../auth';

const watchFirstRide = (
  constraints: QueryConstraint[],
  onRide: (ride?: Ride) => void,
): (() => void) =>
  watchQuery<Ride>(query(riderCollection('rides'), ...constraints, limit(1)), {
    onValue: ([ride]) => onRide(ride),
  });

const useLastRideCopy = createRiderCopy<{ ride?: Ride }>('lastRide', {});

/** The completed ride with the latest `endedAt`. */
export const useLastRide = (): Ride | undefined => useLastRideCopy(copy => copy.ride);

export const watchLastRide = (): (() => void) =>
  watchFirstRide(
    [where('status', '==', 'completed'), orderBy('endedAt', 'desc')],
    ride => void useLastRideCopy.setState({ ride }),
  );

export const useLastPaymentMethod = (partnerId: string): string | undefined => {
  const [ride, setRide] = useState<Ride>();
  useEffect(
    () =>
      watchFirstRide([where('partnerId', '==', partnerId), orderBy('createdAt', 'desc')], setRide),
    [partnerId],
  );
  return ride?.paymentMethod;
};

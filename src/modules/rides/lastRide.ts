import type { Ride } from '@kitna/core';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { watchQuery } from '../../infrastructure/listeners';
import { createRiderCopy } from '../../infrastructure/riderStores';
import { riderCollection } from '../auth';

const watchLatestWith = <Field extends 'status' | 'partnerId'>(
  field: Field,
  value: Ride[Field],
  onRide: (ride?: Ride) => void,
): (() => void) =>
  watchQuery<Ride>(
    query(
      riderCollection('rides'),
      where(field, '==', value),
      orderBy('createdAt', 'desc'),
      limit(1),
    ),
    { onValue: ([ride]) => onRide(ride) },
  );

const useLastRideCopy = createRiderCopy<{ ride?: Ride }>('lastRide', {});

/** The latest completed ride. */
export const useLastRide = (): Ride | undefined => useLastRideCopy(copy => copy.ride);

export const watchLastRide = (): (() => void) =>
  watchLatestWith('status', 'completed', ride => void useLastRideCopy.setState({ ride }));

export const useLastPaymentMethod = (partnerId: string): string | undefined => {
  const [ride, setRide] = useState<Ride>();
  useEffect(() => watchLatestWith('partnerId', partnerId, setRide), [partnerId]);
  return ride?.paymentMethod;
};

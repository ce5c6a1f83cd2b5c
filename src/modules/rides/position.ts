import type { RidePosition } from '@kitna/core';
import { doc } from 'firebase/firestore';
import { useEffect } from 'react';
import { watchDocument } from '../../infrastructure/listeners';
import { createRiderCopy } from '../../infrastructure/riderStores';
import { riderCollection } from '../auth';
import { useInterruptions } from './interruptions';

const usePositionCopy = createRiderCopy<{ position?: RidePosition }>('ridePosition', {});

/** Where the vehicle was last seen, also offline and after a restart. */
export const useRidePosition = (rideId: string): RidePosition | undefined => {
  useEffect(() => {
    const stop = watchDocument<RidePosition>(doc(riderCollection('ridePositions'), rideId), {
      onValue: position => {
        useInterruptions.setState({ position: false });
        usePositionCopy.setState({ position });
      },
      onInterrupted: () => useInterruptions.setState({ position: true }),
    });
    return () => {
      stop();
      useInterruptions.setState({ position: false });
    };
  }, [rideId]);
  return usePositionCopy(({ position }) => (position?.rideId === rideId ? position : undefined));
};

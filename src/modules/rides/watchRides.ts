import { UNFINISHED_STATUSES, isUnfinished, type Ride } from '@kitna/core';
import { doc, query, where } from 'firebase/firestore';
import { watchDocument, watchQuery, type Watcher } from '../../infrastructure/listeners';
import { reconnectPromptly } from '../../infrastructure/reconnect';
import { riderCollection } from '../auth';
import { forgetRide, keepRides, useFollowedRides } from './followedRides';
import { useInterruptions } from './interruptions';

export const watchRide = (rideId: string, watcher: Watcher<Ride | undefined>): (() => void) =>
  watchDocument<Ride>(doc(riderCollection('rides'), rideId), {
    ...watcher,
    onValue: ride => {
      if (ride) keepRides([ride]);
      else forgetRide(rideId);
      watcher.onValue(ride);
    },
  });

export const watchUnfinishedRides = (): (() => void) => {
  const lookUps = new Map<string, () => void>();

  // A ride that ends just leaves the query, which does not say how it ended.
  const lookUpEndings = (unfinished: Ride[]): void => {
    for (const { id } of useFollowedRides.getState().rides.filter(isUnfinished)) {
      if (lookUps.has(id) || unfinished.some(ride => ride.id === id)) continue;
      const stopOnceEnded = (ride?: Ride): void => {
        if (!ride || !isUnfinished(ride)) lookUps.get(id)?.();
      };
      lookUps.set(id, watchRide(id, { onValue: stopOnceEnded }));
    }
  };

  const stop = watchQuery<Ride>(
    query(riderCollection('rides'), where('status', 'in', UNFINISHED_STATUSES)),
    {
      onValue: unfinished => {
        useInterruptions.setState({ rides: false });
        keepRides(unfinished);
        lookUpEndings(unfinished);
      },
      onInterrupted: () => useInterruptions.setState({ rides: true }),
    },
  );
  const stopReconnecting = reconnectPromptly(() => useInterruptions.getState().rides);
  return () => [stop, stopReconnecting, ...lookUps.values()].forEach(detach => detach());
};

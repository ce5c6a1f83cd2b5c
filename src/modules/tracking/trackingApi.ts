import type { RidePosition } from '@kitna/core';
import { doc } from 'firebase/firestore';
import { subscribeToDocument, type LiveObserver } from '../../infrastructure/liveQuery';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import { getRiderCollection } from '../auth';

export const subscribeToPosition = (
  rideId: string,
  observer: LiveObserver<RidePosition | undefined>,
): Unsubscribe => subscribeToDocument(doc(getRiderCollection('ridePositions'), rideId), observer);

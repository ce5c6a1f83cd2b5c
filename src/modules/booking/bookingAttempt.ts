import { MINUTE_MS, type Ride } from '@kitna/core';
import { useEffect, useEffectEvent } from 'react';
import { getServerTime } from '../../infrastructure/clock';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import { subscribeToLatestRide } from './bookingApi';

/** The timeout of the `bookRide` function, after which a request can no longer create a ride. */
const SERVER_TIMEOUT_MS = MINUTE_MS;
/** The maximum error of `getServerTime`. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

/** The `bookRide` requests that share one `bookingKey`. Its times are server times. */
export interface BookingAttempt {
  firstSentAt: number;
  lastSentAt: number;
  /** The rides that were known before the first request. */
  previousRideIds: string[];
}

export const isRideCreatedSince = (ride: Ride, attempt: BookingAttempt | undefined): boolean =>
  attempt !== undefined &&
  Date.parse(ride.createdAt) > attempt.firstSentAt - CLOCK_TOLERANCE_MS &&
  !attempt.previousRideIds.includes(ride.id);

/** Reads the latest ride from the server once `attempt` can no longer create one. */
export const useLatestRideAfterTimeout = (
  attempt: BookingAttempt | undefined,
  onResult: (latestRides: Ride[]) => void,
): void => {
  const handleResult = useEffectEvent(onResult);
  useEffect(() => {
    if (!attempt) return;
    let unsubscribe: Unsubscribe | undefined;
    // An open listener is silent on a dead connection too, so only a new one proves an absence.
    const readLatestRide = (): void => {
      unsubscribe = subscribeToLatestRide({
        onResult: ({ status, data }) => status === 'live' && handleResult(data),
      });
    };
    const timer = setTimeout(
      readLatestRide,
      attempt.lastSentAt + SERVER_TIMEOUT_MS - getServerTime(),
    );
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }, [attempt]);
};

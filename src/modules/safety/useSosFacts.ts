import { SECOND_MS, toIso, type Ride } from '@kitna/core';
import { useEffect, useState } from 'react';
import { getServerTime } from '../../infrastructure/clock';
import { useInForeground } from '../../infrastructure/foreground';
import { getServices } from '../../infrastructure/services';
import { useUser } from '../auth';
import { useRide, useRidePosition } from '../rides';
import { useShareLink } from './shareLinks';
import type { Sighting, TripFacts } from './texts';

const LOCATE_EVERY_MS = 15 * SECOND_MS;

/** It never asks for permission, because the question could cover the dialler. */
const locatePhone = async (onSeen: (seen: Sighting) => void): Promise<void> => {
  const { location } = getServices();
  if ((await location.permission()) !== 'granted') return;
  const { approx, ...point } = await location.position();
  // A rough fix would send help to the wrong street.
  if (!approx) onSeen({ ...point, at: toIso(getServerTime()) });
};

/** Offline, or with the partner silent, only the phone still knows where the rider is. */
const usePhoneSighting = (): Sighting | undefined => {
  const [seen, setSeen] = useState<Sighting>();
  const inForeground = useInForeground();
  useEffect(() => {
    if (!inForeground) return;
    const locate = (): void => void locatePhone(setSeen).catch(() => undefined);
    locate();
    const timer = setInterval(locate, LOCATE_EVERY_MS);
    return () => clearInterval(timer);
  }, [inForeground]);
  return seen;
};

/** The latest that the phone knows, with no waiting. A driver who leaves the ride is not forgotten. */
export const useSosFacts = (rideAtStart: Ride): TripFacts => {
  const ride = useRide(rideAtStart.id).ride ?? rideAtStart;
  return {
    ride: { ...ride, driver: ride.driver ?? rideAtStart.driver },
    link: useShareLink(ride.id),
    vehicleSeen: useRidePosition(ride.id),
    phoneSeen: usePhoneSighting(),
    riderName: useUser()?.name,
  };
};

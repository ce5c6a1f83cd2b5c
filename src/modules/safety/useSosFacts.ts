import { SECOND_MS, toIso, type Ride } from '@kitna/core';
import { useEffect, useState } from 'react';
import { getServerTime } from '../../infrastructure/clock';
import { useInForeground } from '../../infrastructure/foreground';
import { getServices } from '../../infrastructure/services';
import { useUser } from '../profile';
import { useRide } from '../rides';
import { useRidePosition } from '../tracking';
import { useShareLink } from './hooks';
import type { TimedPosition, TripFacts } from './texts';

const LOCATE_INTERVAL_MS = 15 * SECOND_MS;

/** It never asks for permission, because the question could cover the dialler. */
const locatePhone = async (onPosition: (position: TimedPosition) => void): Promise<void> => {
  const { location } = getServices();
  if ((await location.permission()) !== 'granted') return;
  const { approx, ...point } = await location.position();
  // A rough fix would send help to the wrong street.
  if (!approx) onPosition({ ...point, at: toIso(getServerTime()) });
};

/** Offline, or with the partner silent, only the phone still knows where the rider is. */
const usePhonePosition = (): TimedPosition | undefined => {
  const [position, setPosition] = useState<TimedPosition>();
  const inForeground = useInForeground();
  useEffect(() => {
    if (!inForeground) return;
    const locate = (): void => void locatePhone(setPosition).catch(() => undefined);
    locate();
    const timer = setInterval(locate, LOCATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [inForeground]);
  return position;
};

/** Returns the latest stored facts. It keeps the driver of `initialRide` if the ride loses its own. */
export const useSosFacts = (initialRide: Ride): TripFacts => {
  const ride = useRide(initialRide.id).ride ?? initialRide;
  return {
    ride: { ...ride, driver: ride.driver ?? initialRide.driver },
    link: useShareLink(ride.id),
    vehiclePosition: useRidePosition(ride.id),
    phonePosition: usePhonePosition(),
    riderName: useUser()?.name,
  };
};

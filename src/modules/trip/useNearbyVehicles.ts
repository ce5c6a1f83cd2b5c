import {
  SECOND_MS,
  fitsRideType,
  type NearbyVehicle,
  type Point,
  type RideType,
} from '@kitna/core';
import { useEffect, useState } from 'react';
import { useOnline } from '../../infrastructure/connectivity';
import { fetchNearbyVehicles } from './tripApi';

const NEARBY_REFRESH_MS = 15 * SECOND_MS;

/** Asks only while `isVisible`. A failure shows no vehicles, rather than ones that have left. */
export const useNearbyVehicles = (
  center: Point | undefined,
  rideType: RideType,
  isVisible: boolean,
): NearbyVehicle[] => {
  const isOnline = useOnline();
  const [vehicles, setVehicles] = useState<NearbyVehicle[]>([]);
  const { lat, lng } = center ?? {};

  useEffect(() => {
    if (!isVisible || !isOnline || lat === undefined || lng === undefined) return;
    let isCurrent = true;
    let retryTime = 0;
    const refreshVehicles = async (): Promise<void> => {
      if (Date.now() < retryTime) return;
      const reply = await fetchNearbyVehicles({ lat, lng }).catch(() => undefined);
      if (reply?.retryAfterMs) retryTime = Date.now() + reply.retryAfterMs;
      if (isCurrent) setVehicles(reply?.vehicles ?? []);
    };
    void refreshVehicles();
    const timer = setInterval(refreshVehicles, NEARBY_REFRESH_MS);
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [lat, lng, isVisible, isOnline]);

  return center && isOnline
    ? vehicles.filter(vehicle => fitsRideType(vehicle.vehicleKind, rideType))
    : [];
};

import { SECOND_MS, type NearbyVehicle, type Point, type RideType } from '@kitna/core';
import { useEffect, useState } from 'react';
import { useOnline } from '../../infrastructure/connectivity';
import { fetchNearbyVehicles } from './tripApi';

const NEARBY_REFRESH_MS = 15 * SECOND_MS;

const matchesRideType = (rideType: RideType, { vehicleKind }: NearbyVehicle): boolean =>
  rideType === 'auto' || rideType === 'bus'
    ? vehicleKind === rideType
    : vehicleKind !== 'auto' && vehicleKind !== 'bus';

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
    const refreshVehicles = async (): Promise<void> => {
      const nearby = await fetchNearbyVehicles({ lat, lng }).catch(() => []);
      if (isCurrent) setVehicles(nearby);
    };
    void refreshVehicles();
    const timer = setInterval(refreshVehicles, NEARBY_REFRESH_MS);
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [lat, lng, isVisible, isOnline]);

  return center && isOnline ? vehicles.filter(vehicle => matchesRideType(rideType, vehicle)) : [];
};

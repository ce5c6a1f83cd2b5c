import { SECOND_MS, type NearbyVehicle, type Point, type RideType } from '@kitna/core';
import { useEffect, useState } from 'react';
import { callFunction } from '../../infrastructure/callables';
import { useOnline } from '../../infrastructure/connectivity';

const NEARBY_REFRESH_MS = 15 * SECOND_MS;

const suits = (rideType: RideType, { vehicleKind }: NearbyVehicle): boolean =>
  rideType === 'auto' || rideType === 'bus'
    ? vehicleKind === rideType
    : vehicleKind !== 'auto' && vehicleKind !== 'bus';

/** Asks only while `watched`. A failure shows no vehicles, rather than ones that have left. */
export const useNearbyVehicles = (
  around: Point | undefined,
  rideType: RideType,
  watched: boolean,
): NearbyVehicle[] => {
  const online = useOnline();
  const [vehicles, setVehicles] = useState<NearbyVehicle[]>([]);
  const { lat, lng } = around ?? {};

  useEffect(() => {
    if (!watched || !online || lat === undefined || lng === undefined) return;
    let current = true;
    const refresh = async (): Promise<void> => {
      const reply = await callFunction('nearbyVehicles', { lat, lng }, NEARBY_REFRESH_MS).catch(
        () => null,
      );
      if (current) setVehicles(reply?.vehicles ?? []);
    };
    void refresh();
    const timer = setInterval(refresh, NEARBY_REFRESH_MS);
    return () => {
      current = false;
      clearInterval(timer);
    };
  }, [lat, lng, watched, online]);

  return around && online ? vehicles.filter(vehicle => suits(rideType, vehicle)) : [];
};

import { MINUTE_MS, type NearbyVehicle, type Point } from '@kitna/core';
import { chance, pick } from './chance';
import { profileOf } from './roster';
import { pointAway } from './streets';
import { listVehicleClasses } from './tariffs';

const VEHICLES_PER_PARTNER = 12;
const AREA_METRES = 2000;
const LAP_METRES = 150;
const LAP_MS = 4 * MINUTE_MS;

/** Each vehicle circles a spot of its own in the square kilometre around the point. */
export const vehiclesNear = (
  partnerId: string,
  point: Point,
): Omit<NearbyVehicle, 'partnerId'>[] => {
  const profile = profileOf(partnerId);
  const kinds = profile.rideTypes.flatMap(type =>
    listVehicleClasses(profile, type).map(([kind]) => kind),
  );
  const area = { lat: Number(point.lat.toFixed(2)), lng: Number(point.lng.toFixed(2)) };
  return Array.from({ length: VEHICLES_PER_PARTNER }, (_, index) => {
    const id = [partnerId, Math.round(area.lat * 100), Math.round(area.lng * 100), index].join('-');
    const spot = pointAway(area, Math.sqrt(chance(`far${id}`)) * AREA_METRES, chance(id) * 360);
    const angle = (chance(`start${id}`) + Date.now() / LAP_MS) * 360;
    return {
      id,
      vehicleKind: pick(kinds, `kind${id}`),
      ...pointAway(spot, LAP_METRES, angle),
      heading: Math.round(angle + 90) % 360,
    };
  });
};

import type { RideType } from '../catalog';
import { metresBetween } from '../geo';
import { pinnedWithin } from '../pin';
import type { SavedPlace } from '../place';
import type { Stop, Trip } from '../trip';
import { stopsProblem } from '../tripRules';

const NEAR_PLACE_METRES = 1000;

export const stopAtSavedPlace = ({ lat, lng, address, label }: SavedPlace): Stop => ({
  lat,
  lng,
  address,
  name: label,
});

interface RiderSituation {
  pickup?: Stop;
  places: readonly SavedPlace[];
  lastTrip?: Trip;
  /** What the rider usually takes across town. */
  rideType: RideType;
}

export interface LikelyTrip {
  trip: Trip;
  reason: 'commute' | 'last_trip';
}

const commuteOf = ({ pickup, places, rideType }: RiderSituation): Trip | undefined => {
  if (!pickup) return undefined;
  const [from, to] = places
    .filter(({ kind }) => kind !== 'custom')
    .sort((a, b) => metresBetween(pickup, a) - metresBetween(pickup, b));
  if (!from || !to || metresBetween(pickup, from) > NEAR_PLACE_METRES) return undefined;

  const atPlace = pickup.approx ? undefined : pinnedWithin(stopAtSavedPlace(from), pickup);
  const trip = { pickup: atPlace ?? pickup, drop: stopAtSavedPlace(to), rideType };
  const problem = stopsProblem(trip);
  if (problem === 'too_far') return { ...trip, rideType: 'outstation' };
  return problem ? undefined : trip;
};

/** To Work when near Home and to Home when near Work, from where the rider is; else the last trip. */
export const findLikeliestTrip = (situation: RiderSituation): LikelyTrip | undefined => {
  const commute = commuteOf(situation);
  if (commute) return { trip: commute, reason: 'commute' };
  return situation.lastTrip && { trip: situation.lastTrip, reason: 'last_trip' };
};

import {
  SECOND_MS,
  VEHICLE_KINDS,
  cityAt,
  lineSchema,
  metresBetween,
  partnersIn,
  pointSchema,
  type NearbyVehicle,
  type Partner,
  type Point,
} from '@kitna/core';
import type { HttpsFunction } from 'firebase-functions/https';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import type { Backend } from '../backend';
import { loadCatalog } from '../catalog/loadCatalog';
import { secretsOf } from '../partners/adapter';
import { callable } from '../platform/callable';
import { withDeadline } from '../platform/deadline';
import type { Asker } from './askPartner';

const NEARBY_TIMEOUT_MS = 2 * SECOND_MS;
/** Squares of about 370 m. */
const CELLS_PER_DEGREE = 300;
/** With the timeout, still under the app's 15 s refresh, so that each refresh shows movement. */
const SHARED_FOR_MS = 10 * SECOND_MS;
const MAX_SHARED_CELLS = 5000;
const MAX_NEARBY_METRES = 5000;
const SHOWN_OF_EACH_SORT = 8;

const vehicleSchema = pointSchema.extend({
  id: lineSchema(100),
  vehicleKind: z.enum(VEHICLE_KINDS),
  heading: z
    .number()
    .transform(degrees => ((degrees % 360) + 360) % 360)
    .catch(0),
});

interface Survey extends Asker {
  centre: Point;
  partners: Partner[];
}

const snapToCell = (degrees: number): number =>
  Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;

/** Markers are decoration, so a partner that fails or is slow simply shows none. */
const vehiclesOf = (
  partner: Partner,
  { adapters, riderId, centre }: Survey,
): Promise<NearbyVehicle[]> =>
  withDeadline(NEARBY_TIMEOUT_MS, async signal => {
    // Other riders get this answer too, so it is asked without this rider's token.
    const call = { partner, riderId, signal, token: async () => undefined };
    const sent = (await adapters[partner.adapter]?.nearby?.(call, centre)) ?? [];
    return sent.flatMap(vehicle => {
      const { data } = vehicleSchema.safeParse(vehicle);
      return data ? [{ ...data, id: `${partner.id}:${data.id}`, partnerId: partner.id }] : [];
    });
  }).catch(() => []);

const nearestFew = (vehicles: NearbyVehicle[], centre: Point): NearbyVehicle[] => {
  const nearestFirst = [...new Map(vehicles.map(vehicle => [vehicle.id, vehicle])).values()]
    .map(vehicle => ({ vehicle, metres: metresBetween(centre, vehicle) }))
    .filter(({ metres }) => metres <= MAX_NEARBY_METRES)
    .sort((a, b) => a.metres - b.metres)
    .map(({ vehicle }) => vehicle);
  return [['mini', 'sedan', 'suv'], ['auto'], ['bus']].flatMap(kinds =>
    nearestFirst
      .filter(vehicle => kinds.includes(vehicle.vehicleKind))
      .slice(0, SHOWN_OF_EACH_SORT),
  );
};

const runSurvey = async (survey: Survey): Promise<NearbyVehicle[]> => {
  const answers = await Promise.all(survey.partners.map(partner => vehiclesOf(partner, survey)));
  return nearestFew(answers.flat(), survey.centre);
};

/** Partners are asked about the centre of the rider's cell, never the rider's exact position. */
export const nearbyVehicles = ({ adapters }: Backend): HttpsFunction => {
  const byCell = new LRUCache<string, NearbyVehicle[], Survey>({
    max: MAX_SHARED_CELLS,
    ttl: SHARED_FOR_MS,
    fetchMethod: (_cell, _stale, { context }) => runSurvey(context),
  });

  return callable(
    'nearbyVehicles',
    { secrets: secretsOf(adapters), timeoutSeconds: 15 },
    async (point, { riderId }) => {
      const catalog = await loadCatalog();
      const city = cityAt(point, catalog.cities);
      if (!city) return { vehicles: [] };

      const centre = { lat: snapToCell(point.lat), lng: snapToCell(point.lng) };
      const context = { adapters, riderId, centre, partners: partnersIn(city, catalog.partners) };
      const found = await byCell.forceFetch([city.id, centre.lat, centre.lng].join(), { context });
      return {
        vehicles: found.filter(({ vehicleKind }) => vehicleKind !== 'bus' || city.busEnabled),
      };
    },
  );
};

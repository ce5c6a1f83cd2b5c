import {
  MINUTE_MS,
  SECOND_MS,
  VEHICLE_KINDS,
  cityAt,
  fitsRideType,
  lineSchema,
  metresBetween,
  partnersIn,
  pointSchema,
  type NearbyVehicle,
  type Partner,
  type Point,
  type Replies,
  type RideType,
} from '@kitna/core';
import type { HttpsFunction } from 'firebase-functions/https';
import { LRUCache } from 'lru-cache';
import pTimeout from 'p-timeout';
import * as z from 'zod';
import type { Backend } from '../backend';
import { loadCatalog } from '../catalog/loadCatalog';
import { listSecrets } from '../partners/adapter';
import { callable } from '../platform/callable';
import type { Asker } from './askPartner';
import { listNearbyCandidates } from './nearbyPartners';

/** The app refreshes every 15 s, so an idle rider costs at most 20 partner calls in any minute. */
const PARTNERS_PER_REFRESH = 4;
const NEARBY_TIMEOUT_MS = 2 * SECOND_MS;
/** Squares of about 370 m. */
const CELLS_PER_DEGREE = 300;
/** With the timeout, still under the app's 15 s refresh, so that each refresh shows movement. */
const REPLY_TTL_MS = 10 * SECOND_MS;
/** How long a partner that reported no vehicle near a cell is not asked about it. */
const EMPTY_ANSWER_TTL_MS = 5 * MINUTE_MS;
const MAX_CACHED_REPLIES = 5000;
const MAX_CACHED_EMPTY_ANSWERS = 50_000;
const MAX_NEARBY_METRES = 5000;
const VEHICLES_PER_RIDE_TYPE = 8;

const vehicleSchema = pointSchema.extend({
  id: lineSchema(100),
  vehicleKind: z.enum(VEHICLE_KINDS),
  heading: z
    .number()
    .transform(degrees => ((degrees % 360) + 360) % 360)
    .catch(0),
});

type Reply = Replies['nearbyVehicles'];

/** Has a key for each pair of cell and partner that recently had no vehicle. */
type EmptyAnswers = LRUCache<string, true>;

interface CellQuery extends Asker {
  centre: Point;
  rideTypes: RideType[];
  candidates: Partner[];
}

const fetchPartnerVehicles = async (
  partner: Partner,
  { adapters, riderId, centre }: CellQuery,
): Promise<NearbyVehicle[]> => {
  const signal = AbortSignal.timeout(NEARBY_TIMEOUT_MS);
  // Other riders get this answer too, so it is asked without this rider's token.
  const call = { partner, riderId, signal, token: async () => undefined };
  const sentVehicles = (await adapters[partner.adapter]?.nearby?.(call, centre)) ?? [];
  return sentVehicles
    .flatMap(vehicle => vehicleSchema.safeParse(vehicle).data ?? [])
    .filter(vehicle => metresBetween(centre, vehicle) <= MAX_NEARBY_METRES)
    .map(vehicle => ({ ...vehicle, id: `${partner.id}:${vehicle.id}`, partnerId: partner.id }));
};

const selectNearestVehicles = (
  vehicles: NearbyVehicle[],
  { centre, rideTypes }: CellQuery,
): NearbyVehicle[] => {
  const nearestFirst = [...new Map(vehicles.map(vehicle => [vehicle.id, vehicle])).values()].sort(
    (a, b) => metresBetween(centre, a) - metresBetween(centre, b),
  );
  return rideTypes.flatMap(rideType =>
    nearestFirst
      .filter(vehicle => fitsRideType(vehicle.vehicleKind, rideType))
      .slice(0, VEHICLES_PER_RIDE_TYPE),
  );
};

const queryCell = async (
  cellKey: string,
  query: CellQuery,
  emptyAnswers: EmptyAnswers,
): Promise<Reply> => {
  const getAnswerKey = (partner: Partner): string => `${cellKey}/${partner.id}`;
  const partners = query.candidates
    .filter(partner => !emptyAnswers.has(getAnswerKey(partner)))
    .slice(0, PARTNERS_PER_REFRESH);
  if (partners.length === 0) return { vehicles: [], retryAfterMs: EMPTY_ANSWER_TTL_MS };

  const queryPartner = async (partner: Partner): Promise<NearbyVehicle[]> => {
    const pendingVehicles = fetchPartnerVehicles(partner, query);
    const vehicles = await pTimeout(pendingVehicles, { milliseconds: NEARBY_TIMEOUT_MS });
    if (vehicles.length === 0) emptyAnswers.set(getAnswerKey(partner), true);
    return vehicles;
  };
  // Markers are decoration, so a partner that fails or is slow shows none.
  const answers = await Promise.all(partners.map(partner => queryPartner(partner).catch(() => [])));
  return { vehicles: selectNearestVehicles(answers.flat(), query) };
};

/** Partners are asked about the centre of the rider's cell, never the rider's exact position. */
export const nearbyVehicles = ({ adapters }: Backend): HttpsFunction => {
  const emptyAnswers: EmptyAnswers = new LRUCache({
    max: MAX_CACHED_EMPTY_ANSWERS,
    ttl: EMPTY_ANSWER_TTL_MS,
  });
  const repliesByCell = new LRUCache<string, Reply, CellQuery>({
    max: MAX_CACHED_REPLIES,
    ttl: REPLY_TTL_MS,
    fetchMethod: (cellKey, _staleReply, { context }) => queryCell(cellKey, context, emptyAnswers),
  });

  return callable(
    'nearbyVehicles',
    { secrets: listSecrets(adapters), timeoutSeconds: 15 },
    async (point, { riderId }) => {
      const catalog = await loadCatalog();
      const city = cityAt(point, catalog.cities);
      if (!city) return { vehicles: [], retryAfterMs: EMPTY_ANSWER_TTL_MS };

      const row = Math.round(point.lat * CELLS_PER_DEGREE);
      const column = Math.round(point.lng * CELLS_PER_DEGREE);
      const centre = { lat: row / CELLS_PER_DEGREE, lng: column / CELLS_PER_DEGREE };
      const rideTypes: RideType[] = city.busEnabled ? ['cab', 'auto', 'bus'] : ['cab', 'auto'];
      const partners = partnersIn(city, catalog.partners).filter(
        partner => adapters[partner.adapter]?.nearby,
      );
      const candidates = listNearbyCandidates(partners, rideTypes, Math.abs(row + column));
      const context = { adapters, riderId, centre, rideTypes, candidates };
      return repliesByCell.forceFetch([city.id, row, column].join(), { context });
    },
  );
};

import { SECOND_MS, type Point, type Replies } from '@kitna/core';
import { callFunction } from '../../infrastructure/callables';

const NEARBY_TIMEOUT_MS = 15 * SECOND_MS;

export const fetchNearbyVehicles = (point: Point): Promise<Replies['nearbyVehicles']> =>
  callFunction('nearbyVehicles', point, NEARBY_TIMEOUT_MS);

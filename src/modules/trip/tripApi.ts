import { SECOND_MS, type NearbyVehicle, type Point } from '@kitna/core';
import { callFunction } from '../../infrastructure/callables';

const NEARBY_TIMEOUT_MS = 15 * SECOND_MS;

export const fetchNearbyVehicles = async (point: Point): Promise<NearbyVehicle[]> =>
  (await callFunction('nearbyVehicles', point, NEARBY_TIMEOUT_MS)).vehicles;

import { SECOND_MS, type NearbyVehicle, type Point } from '@kitna/core';
import type { MapMarker } from '../../../infrastructure/mapView';

const GLIDE_MS = 2 * SECOND_MS;

const vehicleMarker = ({ id, lat, lng, heading, vehicleKind }: NearbyVehicle): MapMarker => ({
  id,
  lat,
  lng,
  heading,
  kind: vehicleKind === 'auto' ? 'auto' : 'car',
  glideMs: GLIDE_MS,
});

export const homeMarkers = (pickup: Point | undefined, vehicles: NearbyVehicle[]): MapMarker[] =>
  pickup
    ? [
        { id: 'pickup', kind: 'pickup', lat: pickup.lat, lng: pickup.lng },
        ...vehicles.map(vehicleMarker),
      ]
    : [];

import type { Point } from '@kitna/core';
import type { Camera, LatLng } from 'react-native-maps';
import { INDIA_BOUNDS, type MapViewProps } from '../../mapView';
import { FIT_MARGIN, NO_PADDING, STREET_ZOOM } from './mapLook';

export interface Size {
  width: number;
  height: number;
}

/** The width of the world at zoom 0, in points. */
const WORLD_SIZE = 256;
const RADIANS = Math.PI / 180;

export const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

// Mercator's north-south axis, in the same degrees as longitude.
const project = (lat: number): number => Math.asinh(Math.tan(lat * RADIANS)) / RADIANS;
const unproject = (northing: number): number => Math.atan(Math.sinh(northing * RADIANS)) / RADIANS;

const fitAxis = (degrees: number[], room: number): { middle: number; zoom: number } => {
  const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
  const usable = Math.max(room - 2 * FIT_MARGIN, FIT_MARGIN);
  return {
    middle: (least + most) / 2,
    zoom: Math.log2(((usable / WORLD_SIZE) * 360) / (most - least)),
  };
};

/**
 * The map's own `fitToCoordinates` has no closest zoom, so it would dive into the kerb as the driver
 * reaches the pickup, and it cannot say where the camera should start.
 */
export const cameraFor = (
  { focus, padding = NO_PADDING }: Pick<MapViewProps, 'focus' | 'padding'>,
  { width, height }: Size,
): Camera => {
  const points = focus.length > 0 ? focus : INDIA_BOUNDS;
  const across = fitAxis(
    points.map(({ lng }) => lng),
    width,
  );
  const up = fitAxis(
    points.map(({ lat }) => project(lat)),
    height - padding.top - padding.bottom,
  );
  return {
    center: { latitude: unproject(up.middle), longitude: across.middle },
    zoom: Math.min(STREET_ZOOM, across.zoom, up.zoom),
    heading: 0,
    pitch: 0,
  };
};

import type { MarkerKind } from '../../mapView';

export const STREET_ZOOM = 15;

/** Room around fitted points, so that their markers show whole. */
export const FIT_MARGIN = 36;

export const ROUTE_WIDTH = 5;

export const NO_PADDING = { top: 0, bottom: 0 };

const light = {
  land: '#ECEFEA',
  park: '#CDE6C8',
  water: '#BFE0F5',
  road: '#FFFFFF',
  roadEdge: '#DDE2DC',
  label: '#5B6875',
};

export type MapColors = typeof light;

const dark: MapColors = {
  land: '#1A1F22',
  park: '#1B3226',
  water: '#13293A',
  road: '#353E45',
  roadEdge: '#1A1F22',
  label: '#9AA6B1',
};

export const mapColors = (isDark: boolean): MapColors => (isDark ? dark : light);

/** Vehicles drive over the stops. */
export const MARKER_LAYERS: Record<MarkerKind, number> = { drop: 1, pickup: 2, car: 3, auto: 3 };

import type { Point, Route } from '@kitna/core';

/** The focus of a map when the rider's location is unknown. */
export const INDIA_BOUNDS: Point[] = [
  { lat: 8, lng: 68 },
  { lat: 35, lng: 97 },
];

export type MarkerKind = 'pickup' | 'drop' | 'car' | 'auto';

export interface MapMarker extends Point {
  /** Stable, so that a marker moves instead of being drawn again. */
  id: string;
  kind: MarkerKind;
  heading?: number;
  /** How long a move to a new point takes. Without it the marker jumps. */
  glideMs?: number;
}

/** The map fills its parent. */
export interface MapViewProps {
  /**
   * One point is centred at street level; several are fitted. The camera moves only when these
   * values or `focusKey` change, or when the padding does before the rider has moved the map.
   */
  focus: Point[];
  /** Change it to return to an unchanged `focus`. */
  focusKey?: number;
  /** What covers the map's edges. Centring and fitting use the rest. */
  padding?: { top: number; bottom: number };
  markers?: MapMarker[];
  route?: Route;
  dark: boolean;
  routeColor: string;
  /** A picture that takes no gestures. */
  still?: boolean;
  /** The rider began to move the map. */
  onDragStart?: () => void;
  /** The map came to rest after the rider moved it. */
  onDragEnd?: (centre: Point) => void;
}

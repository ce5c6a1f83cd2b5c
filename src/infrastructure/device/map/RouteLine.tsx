import { metresBetween, type Point } from '@kitna/core';
import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import type { MapRoute } from '../../mapView';
import { toLatLng } from './camera';
import { ROUTE_WIDTH } from './mapLook';

const DASH_POINTS = 9;
const DASHES_AND_GAPS = 35;

const lengthOf = (points: Point[]): number =>
  points.reduce((sum, point, index) => sum + metresBetween(points[index - 1] ?? point, point), 0);

/** Google's map measures a dash in pixels on Android, and in metres on the ground on iOS. */
const dashPattern = (points: Point[]): number[] => {
  const dash =
    Platform.OS === 'ios'
      ? Math.max(1, lengthOf(points) / DASHES_AND_GAPS)
      : PixelRatio.getPixelSizeForLayoutSize(DASH_POINTS);
  return [dash, dash];
};

export const RouteLine = ({
  route: { points, dashed },
  color,
}: {
  route: MapRoute;
  color: string;
}): ReactElement => (
  <Polyline
    // Neither platform takes a pattern off a line that has had one.
    key={dashed ? 'dashed' : 'solid'}
    coordinates={points.map(toLatLng)}
    strokeColor={color}
    strokeWidth={ROUTE_WIDTH}
    lineDashPattern={dashed ? dashPattern(points) : undefined}
    // With round caps Android draws dots in place of dashes.
    lineCap={dashed ? 'butt' : 'round'}
    lineJoin="round"
  />
);

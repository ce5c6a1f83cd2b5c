import { metresBetween, type Point, type Route } from '@kitna/core';
import { memo, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { toLatLng } from './camera';
import { ROUTE_WIDTH } from './mapLook';

const DASH_POINTS = 9;
const DASHES_AND_GAPS = 35;
const SHORTEST_DASH_METRES = 25;
/** One point draws nothing, where iOS ignores an empty list and keeps the old line. */
const NO_LINE: Point[] = [{ lat: 0, lng: 0 }];

const lengthOf = (points: Point[]): number =>
  points.reduce((sum, point, index) => sum + metresBetween(points[index - 1] ?? point, point), 0);

/** Google's map measures a dash in pixels on Android, and in metres on the ground on iOS. */
const dashPattern = (points: Point[]): number[] => {
  const dash =
    Platform.OS === 'ios'
      ? Math.max(SHORTEST_DASH_METRES, lengthOf(points) / DASHES_AND_GAPS)
      : PixelRatio.getPixelSizeForLayoutSize(DASH_POINTS);
  return [dash, dash];
};

interface RouteLineProps {
  route: Route | undefined;
  /** Fixed, because neither platform takes a pattern off a line that has had one. */
  dashed: boolean;
  color: string;
}

/**
 * Draws `route` if its `dashed` equals this line's, and otherwise stays mounted and invisible. It is
 * memoized because a route can have thousands of points.
 */
export const RouteLine = memo(function RouteLine({
  route,
  dashed,
  color,
}: RouteLineProps): ReactElement {
  const points = route?.dashed === dashed ? route.points : NO_LINE;
  return (
    <Polyline
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={ROUTE_WIDTH}
      lineDashPattern={dashed ? dashPattern(points) : undefined}
      // With round caps Android draws dots in place of dashes.
      lineCap={dashed ? 'butt' : 'round'}
      lineJoin="round"
    />
  );
});

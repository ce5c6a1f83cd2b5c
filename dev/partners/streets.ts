import { headingBetween, metresBetween, type Point } from '@kitna/core';
import { chance } from './chance';

export type Path = [Point, ...Point[]];
type Position = Point & { heading: number };

const METRES_PER_DEGREE = 111_320;
const BLOCKS = 5;

export const pointAway = ({ lat, lng }: Point, metres: number, headingDegrees: number): Point => {
  const heading = (headingDegrees * Math.PI) / 180;
  const degrees = metres / METRES_PER_DEGREE;
  return {
    lat: lat + degrees * Math.cos(heading),
    lng: lng + (degrees * Math.sin(heading)) / Math.cos((lat * Math.PI) / 180),
  };
};

const partWay = (from: Point, to: Point, share: number): Point => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lng: from.lng + (to.lng - from.lng) * share,
});

/** Straight stretches of uneven length that turn left and right about the direct line. */
export const streetsBetween = (from: Point, to: Point): Path => {
  const block = metresBetween(from, to) / BLOCKS;
  const heading = headingBetween(from, to);
  const corners = Array.from({ length: BLOCKS }, (_, index) => {
    const key = `${from.lat},${to.lng},${index}`;
    const onLine = partWay(from, to, (index + 0.25 + chance(`along${key}`) / 2) / BLOCKS);
    const side = index % 2 === 0 ? 90 : -90;
    return pointAway(onLine, block * (0.1 + chance(`aside${key}`) * 0.45), heading + side);
  });
  return [from, ...corners, to];
};

/** Where a vehicle is once it has covered `share` of the path's stretches. */
export const positionOn = (path: Path, share: number): Position => {
  const covered = share * (path.length - 1);
  const stretch = Math.min(Math.floor(covered), path.length - 2);
  const [from = path[0], to = from] = path.slice(stretch);
  return { ...partWay(from, to, covered - stretch), heading: headingBetween(from, to) };
};

import { pointSchema, type Point } from '@kitna/core';
import CoordinateParser from 'coordinate-parser';
import { isInIndia } from '../geometry';

export interface PastedPoint {
  point: Point;
  /** The point may be over 100 m from the place that the rider means. */
  approx: boolean;
}

const MIN_EXACT_DECIMALS = 3;

const AXIS_LABEL = /\b(lat(itude)?|lng|lon(g(itude)?)?)\b["']?\s*[:=]?/gi;
const DEGREES = String.raw`-?\d{1,3}(?:\.\d+)?`;
const MINUTES_AND_SECONDS = String.raw`\s*\d{1,2}(?:\.\d+)?\s*'(?:\s*\d{1,2}(?:\.\d+)?\s*")?`;
const ANGLE = String.raw`(?:${DEGREES}\s*°(?:${MINUTES_AND_SECONDS})?|-?\d{1,3}\.\d+)`;
const COORDINATE_PAIR = new RegExp(
  String.raw`(?<![\w.])(?:[NS]\s*${ANGLE}[\s,]+[EW]\s*${ANGLE}` +
    String.raw`|${ANGLE}\s*[NS][\s,]*${ANGLE}\s*[EW]\b` +
    String.raw`|${ANGLE}[\s,]+${ANGLE})`,
  'i',
);

/** India's latitudes and longitudes do not overlap, so a swapped pair is unambiguous. */
const LONGITUDE_FIRST = /^((?:6[89]|[7-9]\d)\.\d+)[\s,]+([1-3]?\d\.\d+)$/;

function normaliseSymbols(text: string): string {
  return text
    .replace(AXIS_LABEL, ' ')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[;/]/g, ',');
}

function parsePair(pair: string): Point | undefined {
  try {
    const parsed = new CoordinateParser(pair);
    return pointSchema.parse({ lat: parsed.getLatitude(), lng: parsed.getLongitude() });
  } catch {
    // Both parsers throw on an angle that is out of range.
    return undefined;
  }
}

/** Finds a latitude and longitude, in decimal degrees or with minutes and seconds. */
export function findCoordinates(text: string): PastedPoint | undefined {
  const normalised = normaliseSymbols(text);
  const pair = COORDINATE_PAIR.exec(normalised)?.[0];
  const point = pair && parsePair(pair.replace(LONGITUDE_FIRST, '$2,$1'));
  if (!point) return undefined;
  const decimalCounts = (pair.match(/(?<=\.)\d+/g) ?? []).map(digits => digits.length);
  const hasFractionOfMinute = /"|\.\d+\s*'/.test(pair);
  const approx = !hasFractionOfMinute && Math.max(0, ...decimalCounts) < MIN_EXACT_DECIMALS;
  // "Plot 4.5, 2.5 acres" is not a point in the Atlantic.
  return approx && !isInIndia(point.lat, point.lng) ? undefined : { point, approx };
}

import type { ResolvedCommute } from './commute';
import { getLegs, isOnLeg } from './schedule';
import type { Point } from '../geo';
import { getMedian } from '../median';
import { getMonth, getMonthRange } from '../month';
import type { Ride } from '../ride';
import { MINUTE_MS, type IsoTime } from '../time';

const MIN_SAMPLE_COUNT = 3;

/** The fields of a completed ride that the statistics need. */
export interface RideSample {
  pickup: Point;
  drop: Point;
  endedAt: IsoTime;
  fare?: number;
  durationMin?: number;
}

/** Returns undefined unless `ride` is a completed one-way trip, which excludes rentals. */
export const createRideSample = (ride: Ride): RideSample | undefined => {
  const { status, fareFinal, startedAt, endedAt } = ride;
  const { pickup, drop, rentalPackage, returnAt } = ride.trip;
  if (status !== 'completed' || !endedAt || !drop || rentalPackage || returnAt) return undefined;
  return {
    pickup: { lat: pickup.lat, lng: pickup.lng },
    drop: { lat: drop.lat, lng: drop.lng },
    endedAt,
    fare: fareFinal,
    durationMin: startedAt ? (Date.parse(endedAt) - Date.parse(startedAt)) / MINUTE_MS : undefined,
  };
};

export interface CommuteStats {
  /** Each median is undefined until `MIN_SAMPLE_COUNT` rides have that value. */
  usualFare?: number;
  usualDurationMin?: number;
  /** The sum of the final fares in the IST month of `now`. */
  monthRupees: number;
}

const getUsualValue = (values: (number | undefined)[]): number | undefined => {
  const sampleCount = values.filter(value => value !== undefined).length;
  const median = getMedian(values);
  return median !== undefined && sampleCount >= MIN_SAMPLE_COUNT ? Math.round(median) : undefined;
};

/** Counts the samples on either leg of `commute`. */
export const getCommuteStats = (
  commute: ResolvedCommute,
  allSamples: readonly RideSample[],
  now: number,
): CommuteStats => {
  const legs = getLegs(commute);
  const samples = allSamples.filter(sample => legs.some(leg => isOnLeg(sample, leg)));
  const monthStart = getMonthRange(getMonth(now)).start;
  return {
    usualFare: getUsualValue(samples.map(({ fare }) => fare)),
    usualDurationMin: getUsualValue(samples.map(({ durationMin }) => durationMin)),
    monthRupees: samples
      .filter(({ endedAt }) => endedAt >= monthStart)
      .reduce((sum, { fare = 0 }) => sum + fare, 0),
  };
};

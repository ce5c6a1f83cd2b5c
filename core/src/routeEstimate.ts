import type { OfferFacts } from './offerFacts';

export type RouteEstimate = Pick<OfferFacts, 'distanceKm' | 'durationMin'>;

const getMedian = (values: (number | undefined)[]): number | undefined => {
  const sortedValues = values.filter(value => value !== undefined).sort((a, b) => a - b);
  const lowerMiddle = sortedValues[Math.ceil(sortedValues.length / 2) - 1];
  const upperMiddle = sortedValues[Math.floor(sortedValues.length / 2)];
  if (lowerMiddle === undefined || upperMiddle === undefined) return undefined;
  return (lowerMiddle + upperMiddle) / 2;
};

/** The medians of the distances and durations that `offers` state. */
export const estimateRoute = (offers: readonly RouteEstimate[]): RouteEstimate => ({
  distanceKm: getMedian(offers.map(offer => offer.distanceKm)),
  durationMin: getMedian(offers.map(offer => offer.durationMin)),
});

/** "55 min", "2 h" or "2 h 5 min". */
export const formatDuration = (durationMin: number): string => {
  const hours = Math.floor(Math.round(durationMin) / 60);
  const minutes = Math.round(durationMin) % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
};

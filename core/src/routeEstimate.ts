import { getMedian } from './median';
import type { OfferFacts } from './offerFacts';

type RouteEstimate = Pick<OfferFacts, 'distanceKm' | 'durationMin'>;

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

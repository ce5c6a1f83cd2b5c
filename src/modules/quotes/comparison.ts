import {
  QUOTE_LIFETIME_MS,
  RIDE_TYPES,
  getExtraRideTypes,
  type Quote,
  type QuotesChunk,
  type QuotesOpening,
  type RideType,
  type Trip,
} from '@kitna/core';
import type { FailureReason } from '../../infrastructure/failures';

/** One `getQuotes` request and what has arrived for it. */
export interface Comparison {
  /** By the phone's clock. */
  startTime: number;
  /** Undefined until the first chunk. */
  askedPartners?: QuotesOpening['asking'];
  /** Of every ride type, in arrival order. */
  quotes: Quote[];
  /** Why the request ended early. The quotes that had arrived stay. */
  failure?: FailureReason;
}

/** The ride types that one comparison of `trip` covers, in the order of their tabs. */
export const getComparedRideTypes = ({ rideType }: Pick<Trip, 'rideType'>): RideType[] =>
  RIDE_TYPES.filter(other => other === rideType || getExtraRideTypes(rideType).includes(other));

/** Equal for trips that one comparison answers, such as a cab and an auto between the same points. */
export const getComparisonKey = (trip: Trip): string => {
  const { pickup, drop, rentalPackage, scheduledAt, returnAt } = trip;
  const points = [pickup.lat, pickup.lng, drop?.lat, drop?.lng];
  return JSON.stringify([getComparedRideTypes(trip), points, rentalPackage, scheduledAt, returnAt]);
};

export const applyChunk = (comparison: Comparison, chunk: QuotesChunk): Comparison =>
  'asking' in chunk
    ? { ...comparison, askedPartners: chunk.asking }
    : { ...comparison, quotes: [...comparison.quotes, ...chunk.quotes] };

export const getRemainingLifetimeMs = ({ startTime }: Comparison): number =>
  startTime + QUOTE_LIFETIME_MS - Date.now();

export interface ComparisonProgress {
  /** Undefined until the first chunk. */
  askedCount?: number;
  /** Partners that responded, with or without a fare. */
  answeredCount: number;
  /** Partners that sent a fare or are unavailable. */
  settledCount: number;
  isLoading: boolean;
}

const isUnanswered = (quote: Quote): boolean =>
  quote.status === 'unavailable' && (quote.reason === 'timeout' || quote.reason === 'error');

/** Counts only the partners that were asked for `rideType`. */
export const getProgress = (
  { askedPartners, quotes, failure }: Comparison,
  rideType: RideType,
): ComparisonProgress => {
  const askedCount = askedPartners?.filter(({ rideTypes }) => rideTypes.includes(rideType)).length;
  const settledQuotes = quotes.filter(quote => quote.rideType === rideType);
  const settledCount = new Set(settledQuotes.map(quote => quote.partnerId)).size;
  return {
    askedCount,
    answeredCount: settledCount - settledQuotes.filter(isUnanswered).length,
    settledCount,
    isLoading: !failure && settledCount !== askedCount,
  };
};

/** True until every partner has settled for every ride type, or the request has failed. */
export const isComparisonLoading = (comparison: Comparison): boolean =>
  RIDE_TYPES.some(rideType => getProgress(comparison, rideType).isLoading);

import { readyToCompare, stopsProblem, type Quote, type QuotesChunk, type Trip } from '@kitna/core';
import { useShallow } from 'zustand/react/shallow';
import { getServerTime } from '../../infrastructure/clock';
import { getFailureReason, type FailureReason } from '../../infrastructure/failures';
import { createRiderStore } from '../../infrastructure/stores';
import { streamQuotes } from './streamQuotes';

export interface Comparison {
  trip: Trip;
  /** How many partners are being asked; unknown until the server's first word. */
  asked?: number;
  /** How many of them have answered or been given up on. */
  settled: number;
  quotes: Quote[];
  /** Why it stopped early. What had arrived stays. */
  failure?: FailureReason;
}

const useComparisonStore = createRiderStore<{ comparison?: Comparison }>(() => ({}));

/** Re-renders only when the result of `selector` changes, by shallow comparison. */
export const useComparison = <Value>(
  selector: (comparison: Comparison) => Value,
): Value | undefined =>
  useComparisonStore(useShallow(({ comparison }) => comparison && selector(comparison)));

export const isAsking = ({ asked, settled, failure }: Comparison): boolean =>
  !failure && settled !== asked;

const applyChunk = (comparison: Comparison, chunk: QuotesChunk): Comparison =>
  'asking' in chunk
    ? { ...comparison, asked: chunk.asking.length }
    : {
        ...comparison,
        settled: comparison.settled + 1,
        quotes: [...comparison.quotes, ...chunk.quotes],
      };

let activeController: AbortController | undefined;

export const stopComparing = (): void => {
  const controller = activeController;
  activeController = undefined;
  controller?.abort();
};

/** Sends the request immediately, so call it before navigating. Aborts the previous comparison. */
export const compareFares = (requestedTrip: Trip): void => {
  stopComparing();
  const trip = readyToCompare(requestedTrip, getServerTime());
  let comparison: Comparison = { trip, settled: 0, quotes: [], failure: stopsProblem(trip) };
  useComparisonStore.setState({ comparison });
  if (comparison.failure) return;

  const controller = new AbortController();
  activeController = controller;
  const publishComparison = (): void => {
    if (controller === activeController) useComparisonStore.setState({ comparison });
  };
  const handleChunk = (chunk: QuotesChunk): void => {
    comparison = applyChunk(comparison, chunk);
    // A store update renders synchronously. Deferring it batches buffered chunks into one render.
    setTimeout(publishComparison, 0);
  };
  const handleError = (error: unknown): void => {
    if (isAsking(comparison)) comparison = { ...comparison, failure: getFailureReason(error) };
    publishComparison();
  };
  streamQuotes(trip, controller, handleChunk).catch(handleError);
};

import { readyToCompare, stopsProblem, type Quote, type QuotesChunk, type Trip } from '@kitna/core';
import { serverNow } from '../../infrastructure/clock';
import { reasonOf, type FailureReason } from '../../infrastructure/failures';
import { createRiderStore } from '../../infrastructure/riderStores';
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

const useComparisonStore = createRiderStore<{ comparison?: Comparison }>({});

export const useComparison = (): Comparison | undefined =>
  useComparisonStore(state => state.comparison);

export const isAsking = ({ asked, settled, failure }: Comparison): boolean =>
  !failure && settled !== asked;

const withChunk = (comparison: Comparison, chunk: QuotesChunk): Comparison =>
  'asking' in chunk
    ? { ...comparison, asked: chunk.asking.length }
    : {
        ...comparison,
        settled: comparison.settled + 1,
        quotes: [...comparison.quotes, ...chunk.quotes],
      };

let currentLine: AbortController | undefined;

export const stopComparing = (): void => {
  const line = currentLine;
  currentLine = undefined;
  line?.abort();
};

/** Starts at once, so call it before navigating. Answers about an earlier trip are dropped. */
export const compareFares = (wanted: Trip): void => {
  stopComparing();
  const trip = readyToCompare(wanted, serverNow());
  const failure = stopsProblem(trip);
  useComparisonStore.setState({ comparison: { trip, settled: 0, quotes: [], failure } });
  if (failure) return;

  const line = new AbortController();
  currentLine = line;
  const update = (change: (comparison: Comparison) => Comparison): void => {
    const { comparison } = useComparisonStore.getState();
    if (line !== currentLine || !comparison || !isAsking(comparison)) return;
    useComparisonStore.setState({ comparison: change(comparison) });
  };
  streamQuotes(trip, line, chunk => update(comparison => withChunk(comparison, chunk))).catch(
    (error: unknown) => update(comparison => ({ ...comparison, failure: reasonOf(error) })),
  );
};

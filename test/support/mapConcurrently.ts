import { Readable } from 'node:stream';

/** Maps `items` with at most `concurrency` calls of `mapItem` pending. Results keep their order. */
export const mapConcurrently = <Item, Result>(
  items: Iterable<Item>,
  concurrency: number,
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> => Readable.from(items).map(mapItem, { concurrency }).toArray();

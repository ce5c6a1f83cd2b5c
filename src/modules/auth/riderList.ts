import { watchQuery } from '../../infrastructure/listeners';
import { createRiderCopy, createRiderStore } from '../../infrastructure/riderStores';
import { riderCollection, useSession } from './session';

interface RiderList<Item> {
  /** Undefined until this phone has had them once. */
  useItems: () => Item[] | undefined;
  useInterrupted: () => boolean;
  watch: () => () => void;
  /**
   * Shows what a write did as soon as it succeeds. The listener says the same, but after a
   * reconnect it can be many seconds behind.
   */
  showOnceWritten: <Result>(
    write: Promise<Result>,
    itemsAfter: (result: Result, listed?: Item[]) => Item[] | undefined,
  ) => Promise<Result>;
}

/** One of the collections that a rider edits, kept in order and copied to the phone. */
export const createRiderList = <Item extends object>(
  name: 'places' | 'contacts',
  order: (a: Item, b: Item) => number,
): RiderList<Item> => {
  const useCopy = createRiderCopy<{ items?: Item[] }>(name, {});
  const useLine = createRiderStore({ interrupted: false });
  const keep = (items?: Item[]): void => void useCopy.setState({ items: items?.sort(order) });

  return {
    useItems: () => useCopy(copy => copy.items),
    useInterrupted: () => useLine(line => line.interrupted),
    watch: () =>
      watchQuery<Item>(riderCollection(name), {
        onValue: items => {
          keep(items);
          useLine.setState({ interrupted: false });
        },
        onInterrupted: () => useLine.setState({ interrupted: true }),
      }),
    showOnceWritten: async (write, itemsAfter) => {
      const { riderId } = useSession.getState();
      const result = await write;
      const stillSignedIn = riderId === useSession.getState().riderId;
      if (stillSignedIn) keep(itemsAfter(result, useCopy.getState().items));
      return result;
    },
  };
};

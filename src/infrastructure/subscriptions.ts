export type Unsubscribe = () => void;

export const combineUnsubscribes =
  (unsubscribes: Unsubscribe[]): Unsubscribe =>
  () =>
    unsubscribes.forEach(unsubscribe => unsubscribe());

/** Returns a function that keeps exactly one subscription open for each of the ids passed to it. */
export const createSubscriptionSet = (
  subscribe: (id: string) => Unsubscribe,
): ((ids: string[]) => void) => {
  const unsubscribeById = new Map<string, Unsubscribe>();
  return ids => {
    for (const [id, unsubscribe] of unsubscribeById) {
      if (ids.includes(id)) continue;
      unsubscribe();
      unsubscribeById.delete(id);
    }
    for (const id of ids) {
      if (!unsubscribeById.has(id)) unsubscribeById.set(id, subscribe(id));
    }
  };
};

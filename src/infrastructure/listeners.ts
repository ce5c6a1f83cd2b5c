import { SECOND_MS } from '@kitna/core';
import {
  onSnapshot,
  type DocumentReference,
  type Query,
  type SnapshotMetadata,
  type Unsubscribe,
} from 'firebase/firestore';

const REATTACH_MS = 5 * SECOND_MS;
const WITH_METADATA = { includeMetadataChanges: true };

export interface Watcher<Value> {
  /** Only what the server has confirmed: the SDK's cache starts empty, and proves nothing. */
  onValue: (value: Value) => void;
  /** The listener failed or lost the server. The next `onValue` means that it is back. */
  onInterrupted?: () => void;
}

type Attach<Value> = (
  deliver: (metadata: SnapshotMetadata, value: Value) => void,
  fail: () => void,
) => Unsubscribe;

/** Firestore resumes a listener after a reconnect, but ends it for good on an error. */
const keepAttached = <Value>(
  attach: Attach<Value>,
  { onValue, onInterrupted }: Watcher<Value>,
): Unsubscribe => {
  let detach: Unsubscribe;
  let retry: ReturnType<typeof setTimeout> | undefined;
  const start = (): void => {
    detach = attach(
      ({ fromCache, hasPendingWrites }, value) => {
        if (fromCache) onInterrupted?.();
        else if (!hasPendingWrites) onValue(value);
      },
      () => {
        onInterrupted?.();
        retry = setTimeout(start, REATTACH_MS);
      },
    );
  };
  start();
  return () => {
    clearTimeout(retry);
    detach();
  };
};

/** Each document comes with its `id`. */
export const watchQuery = <Item extends object>(
  query: Query,
  watcher: Watcher<Item[]>,
): Unsubscribe =>
  keepAttached(
    (deliver, fail) =>
      onSnapshot(
        query,
        WITH_METADATA,
        ({ metadata, docs }) =>
          deliver(
            metadata,
            docs.map(doc => ({ ...doc.data(), id: doc.id }) as Item),
          ),
        fail,
      ),
    watcher,
  );

export const watchDocument = <Item extends object>(
  reference: DocumentReference,
  watcher: Watcher<Item | undefined>,
): Unsubscribe =>
  keepAttached(
    (deliver, fail) =>
      onSnapshot(
        reference,
        WITH_METADATA,
        snapshot => deliver(snapshot.metadata, snapshot.data() as Item | undefined),
        fail,
      ),
    watcher,
  );

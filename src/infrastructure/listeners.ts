import { SECOND_MS } from '@kitna/core';
import {
  onSnapshot,
  type DocumentReference,
  type Query,
  type SnapshotMetadata,
  type Unsubscribe,
} from 'firebase/firestore';

const REATTACH_MS = 5 * SECOND_MS;
const FIRST_SNAPSHOT_TIMEOUT_MS = 5 * SECOND_MS;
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

/** Firestore resumes a listener after a reconnect, but terminates it on an error. */
const attachWithRetry = <Value>(
  attach: Attach<Value>,
  { onValue, onInterrupted }: Watcher<Value>,
): Unsubscribe => {
  let detach: Unsubscribe;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  // On a stalled connection Firestore emits nothing until Auth initialises, which can take 60 s.
  const firstSnapshotTimer = setTimeout(() => onInterrupted?.(), FIRST_SNAPSHOT_TIMEOUT_MS);
  const startListener = (): void => {
    detach = attach(
      ({ fromCache, hasPendingWrites }, value) => {
        clearTimeout(firstSnapshotTimer);
        if (fromCache) onInterrupted?.();
        else if (!hasPendingWrites) onValue(value);
      },
      () => {
        onInterrupted?.();
        retryTimer = setTimeout(startListener, REATTACH_MS);
      },
    );
  };
  startListener();
  return () => {
    clearTimeout(firstSnapshotTimer);
    clearTimeout(retryTimer);
    detach();
  };
};

/** Each document comes with its `id`. */
export const watchQuery = <Item extends object>(
  query: Query,
  watcher: Watcher<Item[]>,
): Unsubscribe =>
  attachWithRetry(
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
  attachWithRetry(
    (deliver, fail) =>
      onSnapshot(
        reference,
        WITH_METADATA,
        snapshot => deliver(snapshot.metadata, snapshot.data() as Item | undefined),
        fail,
      ),
    watcher,
  );

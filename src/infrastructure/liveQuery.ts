import { SECOND_MS } from '@kitna/core';
import {
  disableNetwork,
  enableNetwork,
  onSnapshot,
  type DocumentReference,
  type Query,
  type SnapshotMetadata,
  type Unsubscribe,
} from 'firebase/firestore';
import { getServices } from './services';

const RETRY_DELAY_MS = 5 * SECOND_MS;
const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/**
 * - `loading`: the server has not responded yet. There may be data from an earlier launch.
 * - `live`: the data is the server's.
 * - `cached`: the server is unreachable, and the data is the last that it confirmed.
 * - `failed`: the server is unreachable, and there is no data.
 */
export type LiveStatus = 'loading' | 'live' | 'cached' | 'failed';

export type LiveResult<Data> =
  { status: 'live' | 'cached'; data: Data } | { status: 'failed'; data?: undefined };

export interface LiveObserver<Data> {
  onResult: (result: LiveResult<Data>) => void;
  /** Returns the store's copy of the data. The default is the last `live` result. */
  getCachedData?: () => Data | undefined;
}

export const isDisconnected = (status: LiveStatus | undefined): boolean =>
  status === 'cached' || status === 'failed';

interface Subscription {
  status: LiveStatus;
  expectReconnect: () => void;
}

const subscriptions = new Set<Subscription>();

type AttachListener<Data> = (
  handleSnapshot: (metadata: SnapshotMetadata, data: Data) => void,
  handleError: () => void,
) => Unsubscribe;

const subscribe = <Data>(
  attachListener: AttachListener<Data>,
  { onResult, getCachedData }: LiveObserver<Data>,
): Unsubscribe => {
  let lastData: Data | undefined;
  let isReconnecting = false;
  let connectTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const emitResult = (result: LiveResult<Data>): void => {
    clearTimeout(connectTimer);
    isReconnecting = false;
    lastData = result.data;
    subscription.status = result.status;
    onResult(result);
  };
  const emitDisconnected = (): void => {
    const data = getCachedData ? getCachedData() : lastData;
    emitResult(data === undefined ? { status: 'failed' } : { status: 'cached', data });
  };
  const startConnectTimer = (): void => {
    clearTimeout(connectTimer);
    connectTimer = setTimeout(emitDisconnected, CONNECT_TIMEOUT_MS);
  };
  // The SDK's cache starts empty at each launch, so the data of a `fromCache` snapshot is ignored.
  const handleSnapshot = ({ fromCache }: SnapshotMetadata, data: Data): void => {
    if (!fromCache) emitResult({ status: 'live', data });
    else if (!isReconnecting) emitDisconnected();
  };
  // Firestore resumes a listener after a lost connection, but terminates it on an error.
  const handleError = (): void => {
    retryTimer = setTimeout(() => {
      detachListener = attachListener(handleSnapshot, handleError);
    }, RETRY_DELAY_MS);
    emitDisconnected();
  };

  const subscription: Subscription = {
    status: 'loading',
    expectReconnect: () => {
      isReconnecting = true;
      startConnectTimer();
    },
  };
  subscriptions.add(subscription);
  // On a stalled connection Firestore emits nothing until Auth initialises, which can take 60 s.
  startConnectTimer();
  let detachListener = attachListener(handleSnapshot, handleError);

  return () => {
    subscriptions.delete(subscription);
    clearTimeout(connectTimer);
    clearTimeout(retryTimer);
    detachListener();
  };
};

/** Emits the documents of `query`, each with its `id`, until the returned function is called. */
export const subscribeToQuery = <Item extends object>(
  query: Query,
  observer: LiveObserver<Item[]>,
): Unsubscribe =>
  subscribe(
    (handleSnapshot, handleError) =>
      onSnapshot(
        query,
        LISTEN_OPTIONS,
        ({ metadata, docs }) => {
          const items = docs.map(doc => ({ ...doc.data(), id: doc.id }) as Item);
          handleSnapshot(metadata, items);
        },
        handleError,
      ),
    observer,
  );

/** Reads `query` from the server once. Unlike `getDocs`, it waits for a connection. */
export const readQueryOnce = <Item extends object>(
  query: Query,
  onItems: (items: Item[]) => void,
): Unsubscribe => {
  const unsubscribe = subscribeToQuery<Item>(query, {
    onResult: ({ status, data }) => {
      if (status !== 'live') return;
      unsubscribe();
      onItems(data);
    },
  });
  return unsubscribe;
};

/** A `live` result whose `data` is undefined means that the document does not exist. */
export const subscribeToDocument = <Item extends object>(
  reference: DocumentReference,
  observer: LiveObserver<Item | undefined>,
): Unsubscribe =>
  subscribe(
    (handleSnapshot, handleError) =>
      onSnapshot(
        reference,
        LISTEN_OPTIONS,
        snapshot => handleSnapshot(snapshot.metadata, snapshot.data() as Item | undefined),
        handleError,
      ),
    observer,
  );

export const hasDisconnectedQuery = (): boolean =>
  [...subscriptions].some(subscription => isDisconnected(subscription.status));

/** Replaces Firestore's connection. Each query keeps its status for up to `CONNECT_TIMEOUT_MS`. */
export const reconnectQueries = (): void => {
  const { firestore } = getServices();
  for (const subscription of subscriptions) subscription.expectReconnect();
  // Both are queued at once, so that no read runs between them and fails as offline.
  void Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
};

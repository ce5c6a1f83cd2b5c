import { act } from '@testing-library/react-native';
import { createStore } from 'zustand';

export const RIDER_ID = 'rider-1';

export type Fields = Record<string, unknown>;

export const signedIn = createStore<{ uid: string } | null>(() => null);
export const documents = createStore<Record<string, Fields | undefined>>(() => ({}));

export const reachable = createStore(() => true);
export const listeners = new Set<{ path: string }>();

const callables = new Map<string, jest.Mock>();

/** What the app's Firebase calls meet in Jest. Rules and real queries are tested on the emulators. */
export const backend = {
  /** Writes a document as the server would, or deletes it. Listeners hear of it. */
  put: (path: string, fields: object | undefined): Promise<void> =>
    act(async () => documents.setState({ [path]: fields as Fields | undefined })),

  read: (path: string): Fields | undefined => documents.getState()[path],

  /** While it is not, every listener hears only the SDK's cache, which is empty. */
  setReachable: (value: boolean): Promise<void> => act(async () => reachable.setState(value)),

  /** Carries a transaction's requests. Replace an implementation to delay or lose one. */
  transport: {
    read: jest.fn<Promise<void>, []>(),
    commit: jest.fn<Promise<void>, [applyWrites: () => void]>(),
  },

  listenedPaths: (): string[] => [...listeners].map(({ path }) => path),

  /** Gets the request. A streamed function answers with its chunks, as any iterable. */
  callable: (name: string): jest.Mock => {
    const handler =
      callables.get(name) ?? jest.fn().mockRejectedValue(new Error(`No answer for ${name}.`));
    callables.set(name, handler);
    return handler;
  },
};

/** What a callable rejects with when the server refuses. */
export const refusal = (reason: string): Error => {
  const { FunctionsError } = jest.requireActual('firebase/functions');
  return new FunctionsError('failed-precondition', reason, { reason });
};

export const resetBackend = (): void => {
  signedIn.setState(null, true);
  documents.setState({}, true);
  reachable.setState(true);
  backend.transport.read.mockReset().mockResolvedValue();
  backend.transport.commit.mockReset().mockImplementation(async applyWrites => applyWrites());
  callables.clear();
  backend.callable('nearbyVehicles').mockResolvedValue({ vehicles: [] });
  backend.callable('ensureUser').mockImplementation(async () => {
    const serverTime = new Date().toISOString();
    const path = `users/${RIDER_ID}`;
    if (!backend.read(path)) {
      documents.setState({ [path]: { authId: RIDER_ID, name: 'Asha Rao', createdAt: serverTime } });
    }
    return { serverTime };
  });
};

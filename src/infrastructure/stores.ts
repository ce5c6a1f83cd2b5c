import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';
import { shallow } from 'zustand/shallow';

const OWNER_KEY = 'kitna/rider';
const RIDER_KEY_PREFIX = 'kitna/copies/';

type Store<State> = UseBoundStore<StoreApi<State>>;

interface PersistenceOptions<State, Persisted> {
  /** The last segment of the storage key. */
  name: string;
  /** Raise it, and extend `migrate`, when `Persisted` changes by more than an optional field. */
  version: number;
  /** Selects the fields to persist. Storage is written only when one of them changes. */
  partialize: (state: State) => Persisted;
  /** Removes entries that are not worth persisting from the selected fields. */
  prune?: (persisted: Persisted) => Persisted;
  migrate?: (storedState: unknown, storedVersion: number) => Persisted;
  /** The names that version 1 was stored under. `migrate` receives their states by name. */
  version1Names?: string[];
}

const resetCallbacks: (() => void)[] = [];
const hydrateCallbacks: (() => Promise<void>)[] = [];
let ownerId: string | null = null;

const getStorageKey = (name: string): string => `${RIDER_KEY_PREFIX}${ownerId}/${name}`;

const readStoredValue = async (name: string): Promise<StorageValue<unknown> | null> =>
  JSON.parse((await AsyncStorage.getItem(getStorageKey(name))) ?? 'null');

const readVersion1Value = async (names: string[]): Promise<StorageValue<unknown>> => {
  const entries = await Promise.all(
    names.map(async name => [name, (await readStoredValue(name))?.state]),
  );
  return { version: 1, state: Object.fromEntries(entries) };
};

const createRiderStorage = <State, Persisted>({
  version1Names,
  prune = persisted => persisted,
}: PersistenceOptions<State, Persisted>): PersistStorage<Persisted> => {
  let writtenState: Persisted | undefined;
  return {
    getItem: async name => {
      writtenState = undefined;
      const value = await readStoredValue(name);
      const isVersion1 = version1Names && (!value || value.version === 1);
      const storedValue = isVersion1 ? await readVersion1Value(version1Names) : value;
      return storedValue as StorageValue<Persisted> | null;
    },
    setItem: (name, { state, version }) => {
      if (!ownerId || shallow(state, writtenState)) return;
      writtenState = state;
      const json = JSON.stringify({ state: prune(state), version });
      return AsyncStorage.setItem(getStorageKey(name), json);
    },
    removeItem: name => AsyncStorage.removeItem(getStorageKey(name)),
  };
};

/** Creates an in-memory store that is reset when the rider signs out. */
export const createRiderStore = <State>(initializer: StateCreator<State>): Store<State> => {
  const store = create(initializer);
  resetCallbacks.push(() => store.setState(store.getInitialState(), true));
  return store;
};

/** Creates a rider store that is also persisted, and hydrated before the rider's first screen. */
export const createPersistedStore = <State, Persisted = Partial<State>>(
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
  options: PersistenceOptions<State, Persisted>,
): Store<State> => {
  const { name, version, partialize, migrate, version1Names = [] } = options;
  const storage = createRiderStorage(options);
  const store = create<State>()(
    persist(initializer, { name, version, partialize, migrate, storage, skipHydration: true }),
  );
  resetCallbacks.push(() => void store.setState(store.getInitialState(), true));
  hydrateCallbacks.push(async () => {
    await store.persist.rehydrate();
    // `hasHydrated` is false if the migrated value could not be written.
    if (!store.persist.hasHydrated()) return;
    const obsoleteNames = version1Names.filter(version1Name => version1Name !== name);
    await Promise.all(obsoleteNames.map(storage.removeItem));
  });
  return store;
};

/** Returns the id of the rider whose stores are persisted on this phone. */
export const readStoredOwnerId = (): Promise<string | null> => AsyncStorage.getItem(OWNER_KEY);

/** Resets every rider store, deletes other riders' persisted state and hydrates `riderId`'s. */
export const switchStoreOwner = async (riderId: string | null): Promise<void> => {
  ownerId = null;
  for (const reset of resetCallbacks) reset();
  const otherRidersKeys = (await AsyncStorage.getAllKeys()).filter(
    key => key.startsWith(RIDER_KEY_PREFIX) && !key.startsWith(`${RIDER_KEY_PREFIX}${riderId}/`),
  );
  await AsyncStorage.multiRemove([OWNER_KEY, ...otherRidersKeys]);
  if (!riderId) return;
  ownerId = riderId;
  await Promise.all(hydrateCallbacks.map(hydrate => hydrate()));
  await AsyncStorage.setItem(OWNER_KEY, riderId);
};

export const getStoreOwnerId = (): string | null => ownerId;

/** Wraps `action` so that it does nothing once the current rider has signed out. */
export const bindToStoreOwner = <Value>(
  action: (value: Value) => void,
): ((value: Value) => void) => {
  const boundOwnerId = ownerId;
  return value => {
    if (ownerId === boundOwnerId) action(value);
  };
};

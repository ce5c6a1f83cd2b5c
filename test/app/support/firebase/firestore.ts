import { backend, documents, listeners, reachable, type Fields } from '../backend';

interface Snapshot {
  id: string;
  exists: () => boolean;
  data: () => Fields | undefined;
}

type Constraint = (found: Snapshot[]) => Snapshot[];

interface Reference {
  id: string;
  path: string;
  /** Only collections and queries have them. */
  constraints?: Constraint[];
}

const metadata = { fromCache: false, hasPendingWrites: false };

const EMPTY_CACHE = { metadata: { ...metadata, fromCache: true }, docs: [], data: () => undefined };

let lastId = 0;

export const doc = (parent: { path?: string }, ...names: string[]): Reference => {
  const path = [parent.path ?? [], names.length > 0 ? names : `new-${++lastId}`].flat().join('/');
  return { path, id: path.slice(path.lastIndexOf('/') + 1) };
};

export const collection = (parent: { path?: string }, ...names: string[]): Reference =>
  query(doc(parent, ...names));

export const query = (source: Reference, ...added: Constraint[]): Reference => ({
  ...source,
  constraints: [...(source.constraints ?? []), ...added],
});

const compare = (a: unknown, b: unknown): number =>
  a === b ? 0 : (a as string) < (b as string) ? -1 : 1;

const OPERATORS = {
  '==': (value, wanted) => value === wanted,
  '>=': (value, bound) => value !== undefined && compare(value, bound) >= 0,
  '<': (value, bound) => value !== undefined && compare(value, bound) < 0,
  in: (value, wanted) => (wanted as unknown[]).includes(value),
} satisfies Record<string, (value: unknown, wanted: unknown) => boolean>;

export const where =
  (field: string, operator: keyof typeof OPERATORS, wanted: unknown): Constraint =>
  found =>
    found.filter(({ data }) => OPERATORS[operator](data()?.[field], wanted));

export const orderBy =
  (field: string, direction = 'asc'): Constraint =>
  found =>
    [...found].sort(
      (a, b) => compare(a.data()?.[field], b.data()?.[field]) * (direction === 'asc' ? 1 : -1),
    );

/** No field has this name, so ordering by it leaves ties as they are. */
export const documentId = (): string => '__name__';

/** The last value is a document's id. */
export const startAfter =
  (...values: unknown[]): Constraint =>
  found =>
    found.slice(found.findIndex(({ id }) => id === values.at(-1)) + 1);

export const limit =
  (count: number): Constraint =>
  found =>
    found.slice(0, count);

const documentAt = ({ id, path }: Reference): Snapshot => {
  const fields = backend.read(path);
  return { id, exists: () => fields !== undefined, data: () => fields };
};

const find = (source: Reference): Snapshot[] => {
  if (!source.constraints) return [documentAt(source)];
  const inside = Object.keys(documents.getState())
    .map(path => doc({}, path))
    .filter(({ id, path }) => path === `${source.path}/${id}` && backend.read(path))
    .map(documentAt);
  return source.constraints.reduce((found, constrain) => constrain(found), inside);
};

const read = (source: Reference): object => {
  const docs = find(source);
  return source.constraints
    ? { metadata, docs, empty: docs.length === 0 }
    : { metadata, ...docs[0] };
};

const addListener = (
  source: Reference,
  _options: unknown,
  listener: (snapshot: object) => void,
): (() => void) => {
  let delivered: string | undefined;
  const deliverNews = (): void => {
    const found = reachable.getState() && find(source).map(({ id, data }) => [id, data()]);
    const content = JSON.stringify(found);
    if (content === delivered) return;
    delivered = content;
    listener(found ? read(source) : EMPTY_CACHE);
  };
  // As in the SDK, the first snapshot comes only after `onSnapshot` has returned.
  const attached = { path: source.path };
  listeners.add(attached);
  void Promise.resolve().then(() => listeners.has(attached) && deliverNews());
  const stops = [documents.subscribe(deliverNews), reachable.subscribe(deliverNews)];
  return () => {
    listeners.delete(attached);
    stops.forEach(stop => stop());
  };
};

export const onSnapshot = jest.fn(addListener);

const findOnServer = (source: Reference): Snapshot[] => {
  if (reachable.getState()) return find(source);
  throw Object.assign(new Error('The server is unreachable.'), { code: 'unavailable' });
};

export const getDocsFromServer = async (source: Reference) => ({ docs: findOnServer(source) });

type Aggregate = (docs: Snapshot[]) => number;

export const count = (): Aggregate => docs => docs.length;

export const sum =
  (field: string): Aggregate =>
  docs =>
    docs.reduce((total, { data }) => total + Number(data()?.[field]), 0);

export const getAggregateFromServer = async (
  source: Reference,
  aggregates: Record<string, Aggregate>,
) => {
  const docs = findOnServer(source);
  const results = Object.entries(aggregates).map(([alias, aggregate]) => [alias, aggregate(docs)]);
  return { data: () => Object.fromEntries(results) };
};

const commit = (reads: Map<string, unknown>, writes: Map<string, Fields | undefined>): void => {
  const hasConflict = [...reads].some(([path, fields]) => backend.read(path) !== fields);
  if (hasConflict)
    throw Object.assign(new Error('A document has changed.'), { code: 'failed-precondition' });
  documents.setState(Object.fromEntries(writes));
};

/** As in the SDK, writes are buffered, and the commit fails if a document that was read has changed. */
export const runTransaction = jest.fn(
  async (_firestore: unknown, update: (transaction: object) => Promise<unknown>) => {
    const reads = new Map<string, unknown>();
    const writes = new Map<string, Fields | undefined>();
    const result = await update({
      get: async (reference: Reference) => {
        await backend.transport.read();
        reads.set(reference.path, backend.read(reference.path));
        return documentAt(reference);
      },
      set: ({ path }: Reference, fields: Fields) => writes.set(path, fields),
      delete: ({ path }: Reference) => writes.set(path, undefined),
    });
    await backend.transport.commit(() => commit(reads, writes));
    return result;
  },
);

export const disableNetwork = jest.fn(async () => {});
export const enableNetwork = jest.fn(async () => {});

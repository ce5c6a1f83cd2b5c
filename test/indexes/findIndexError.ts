import { DOCUMENT_ID, type Term } from './evaluate';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

type SingleFieldIndex = Omit<IndexField, 'fieldPath'> & { queryScope: string };

/** The format of firestore.indexes.json. */
export interface IndexConfig {
  indexes: { collectionGroup: string; queryScope: string; fields: IndexField[] }[];
  fieldOverrides: { collectionGroup: string; fieldPath: string; indexes: SingleFieldIndex[] }[];
}

const DEFAULT_INDEXES: SingleFieldIndex[] = [
  { queryScope: 'COLLECTION', order: 'ASCENDING' },
  { queryScope: 'COLLECTION', order: 'DESCENDING' },
  { queryScope: 'COLLECTION', arrayConfig: 'CONTAINS' },
];

const INEQUALITY_OPERATORS = ['<', '<=', '>', '>=', '!=', 'not-in'];

/** A field inherits the override of the map that contains it, and then the collection's `*`. */
const getSingleFieldIndexes = (
  overrides: IndexConfig['fieldOverrides'],
  fieldPath: string,
): SingleFieldIndex[] => {
  const override = overrides.find(candidate => candidate.fieldPath === fieldPath);
  if (override) return override.indexes;
  if (fieldPath === '*') return DEFAULT_INDEXES;
  return getSingleFieldIndexes(overrides, fieldPath.split('.').slice(0, -1).join('.') || '*');
};

/** Firestore sorts by the `orderBy` fields, and then by the other inequality fields. */
const getSortFields = (terms: Term[]): IndexField[] => {
  const orders = new Map<string, string>();
  for (const { kind, name, modifier } of terms) {
    if (kind === 'orderBy') orders.set(name, modifier === 'desc' ? 'DESCENDING' : 'ASCENDING');
  }
  const implicitOrder = [...orders.values()].at(-1) ?? 'ASCENDING';
  const inequalities = terms.filter(term => INEQUALITY_OPERATORS.includes(term.modifier));
  for (const name of inequalities.map(term => term.name).sort()) {
    if (!orders.has(name)) orders.set(name, implicitOrder);
  }
  const fields = [...orders].map(([fieldPath, order]) => ({ fieldPath, order }));
  // Every index ends with the document id, in the direction of the field before it.
  return fields.filter(
    ({ fieldPath, order }, index) =>
      fieldPath !== DOCUMENT_ID || order !== (fields[index - 1]?.order ?? 'ASCENDING'),
  );
};

const servesFilter = (field: IndexField, { name, modifier }: Term): boolean =>
  field.fieldPath === name && Boolean(field.arrayConfig) === modifier.startsWith('array-contains');

const formatFields = (fields: IndexField[]): string =>
  fields.map(({ fieldPath, order }) => `${fieldPath} ${order}`).join(', ');

/** Firestore merges indexes that each have some equality fields, followed by all the sort fields. */
const canServeQuery = (indexes: IndexField[][], terms: Term[]): boolean => {
  const sortFields = getSortFields(terms);
  const equalities = terms.filter(
    ({ kind, name, modifier }) =>
      kind === 'where' && name !== DOCUMENT_ID && !INEQUALITY_OPERATORS.includes(modifier),
  );
  if (sortFields.length === 0 && equalities.length === 0) return true;

  const usableIndexes = indexes.filter(fields => {
    const prefix = fields.slice(0, fields.length - sortFields.length);
    return (
      formatFields(fields.slice(prefix.length)) === formatFields(sortFields) &&
      prefix.every(field => equalities.some(filter => servesFilter(field, filter)))
    );
  });
  return (
    usableIndexes.length > 0 &&
    equalities.every(filter => usableIndexes.flat().some(field => servesFilter(field, filter)))
  );
};

/** Returns why a deployed Firestore would refuse the query, or why that cannot be determined. */
export const findIndexError = (terms: Term[], config: IndexConfig): string | undefined => {
  const unknownTerm = terms.find(term => term.kind === 'unknown');
  if (unknownTerm) {
    return `Cannot evaluate \`${unknownTerm.node.getText()}\`. Build the query from constants, conditionals and positional arguments.`;
  }

  const [collection, ...constraints] = terms;
  const queryScope = collection.kind === 'collectionGroup' ? 'COLLECTION_GROUP' : 'COLLECTION';
  const isOfCollection = ({ collectionGroup }): boolean => collectionGroup === collection.name;
  const compositeIndexes = config.indexes.filter(isOfCollection);
  const singleFieldIndexes = constraints
    .filter(({ name }) => name !== DOCUMENT_ID)
    .flatMap(({ name }) =>
      getSingleFieldIndexes(config.fieldOverrides.filter(isOfCollection), name).map(index => ({
        queryScope: index.queryScope,
        fields: [{ ...index, fieldPath: name }],
      })),
    );
  const indexes = [...compositeIndexes, ...singleFieldIndexes]
    .filter(index => index.queryScope === queryScope)
    .map(index => index.fields);

  if (canServeQuery(indexes, constraints)) return undefined;
  const calls = terms.map(({ kind, name, modifier = '' }) => `${kind} ${name} ${modifier}`.trim());
  return `No index serves: ${calls.join(', ')}.`;
};

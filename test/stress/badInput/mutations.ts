import fc from 'fast-check';

/** Must never appear unescaped in an HTML response. */
export const HTML_MARKUP = '"><script>alert(1)</script>';

const EDGE_CASE_STRINGS = Object.values({
  blank: ['', ' \n\t', '\0', '\u200b', '\u0301\u0301\u0301'],
  unicode: ['\u202eabc', '\ud83d', 'a\udc00b', '🛺'.repeat(40)],
  expandedByNormalization: ['İ'.repeat(80), 'ﷺ'.repeat(120), '㍿'.repeat(120)],
  reservedNames: ['__proto__', 'constructor', 'toString', '__name__'],
  paths: ['.', '../x', 'a/b'],
  metacharacters: ['%', '%00', '$&', '(((', HTML_MARKUP],
  dates: ['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '2027-02-30T00:00:00Z'],
  numbers: ['NaN', '-1', '1e999', '9'.repeat(300), '90,180'],
  long: ['a '.repeat(60), 'nagar'.repeat(24), '~'.repeat(100_000)],
}).flat();

const EDGE_CASE_NUMBERS = [0, -1, 0.5, 5e-324, 90, -90, 180, -180, 2 ** 31, 2 ** 53 - 1, 1e308];

const EDGE_CASE_JSON_VALUES: unknown[] = [
  null,
  [[]],
  { '@type': 'unknown' },
  { toString: 1, toJSON: 1 },
  JSON.parse('{"__proto__": {"lat": 0}}'),
  JSON.parse('['.repeat(1000) + ']'.repeat(1000)),
];

/** The keys that lead to a field. An empty path is the whole value. */
type FieldPath = string[];

/** Holds a replacement of each type. The one of the field's own type is likeliest to be accepted. */
export interface Mutation {
  path: FieldPath;
  operation: 'replace' | 'append' | 'changeType' | 'omit';
  stringValue: string;
  numberValue: number;
  jsonValue: unknown;
}

const isContainer = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

export const listFieldPaths = (value: unknown, path: FieldPath = []): FieldPath[] => {
  const children = isContainer(value) ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => listFieldPaths(child, [...path, key]))];
};

export const generateMutations = (paths: FieldPath[], count: number, seed: number): Mutation[] => {
  const mutation = fc.record<Mutation>({
    path: fc.constantFrom(...paths),
    operation: fc.oneof(fc.constant('replace'), fc.constantFrom('append', 'changeType', 'omit')),
    stringValue: fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(...EDGE_CASE_STRINGS) },
      { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
    ),
    numberValue: fc.oneof(
      fc.constantFrom(...EDGE_CASE_NUMBERS),
      fc.double({ min: -90, max: 90, noNaN: true }),
    ),
    jsonValue: fc.oneof(fc.constantFrom(...EDGE_CASE_JSON_VALUES), fc.jsonValue()),
  });
  return fc.sample(mutation, { numRuns: count, seed, unbiased: true });
};

const mutateValue = (value: unknown, mutation: Mutation): unknown => {
  const { operation, stringValue, numberValue, jsonValue } = mutation;
  if (operation === 'omit') return undefined;
  if (operation === 'changeType') return jsonValue;
  if (typeof value === 'string') return operation === 'append' ? value + stringValue : stringValue;
  if (typeof value === 'number') return numberValue;
  return typeof value === 'boolean' ? !value : jsonValue;
};

/** Returns a copy of `value` in which the field at `mutation.path` is mutated. */
export const applyMutation = (value: unknown, mutation: Mutation): unknown => {
  const [key, ...remainingPath] = mutation.path;
  if (key === undefined || !isContainer(value)) return mutateValue(value, mutation);
  const copy = structuredClone(value);
  copy[key] = applyMutation(value[key], { ...mutation, path: remainingPath });
  return copy;
};

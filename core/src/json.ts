/** Callables send `undefined` as `null`, so absent fields are dropped before a value crosses. */
export const withoutUndefined = <Value extends object>(value: Value): Value =>
  JSON.parse(JSON.stringify(value)) as Value;

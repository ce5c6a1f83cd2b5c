/** Supports `.name` and `[*]`, which is all that the rules for a buyer's messages use. */
export const selectValues = (root: unknown, jsonPath: string): unknown[] => {
  if (!/^\$(\.\w+(\[\*\])?)*$/.test(jsonPath)) throw new Error(`Unsupported path: ${jsonPath}`);
  const names: string[] = jsonPath.match(/\w+/g) ?? [];
  return names.reduce<unknown[]>(
    (values, name) => values.flatMap(value => Object(value)[name] ?? []),
    [root],
  );
};

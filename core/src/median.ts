/** Ignores undefined values, and returns undefined if there are no others. */
export const getMedian = (values: readonly (number | undefined)[]): number | undefined => {
  const sortedValues = values.filter(value => value !== undefined).sort((a, b) => a - b);
  const lowerMiddle = sortedValues[Math.ceil(sortedValues.length / 2) - 1];
  const upperMiddle = sortedValues[Math.floor(sortedValues.length / 2)];
  if (lowerMiddle === undefined || upperMiddle === undefined) return undefined;
  return (lowerMiddle + upperMiddle) / 2;
};

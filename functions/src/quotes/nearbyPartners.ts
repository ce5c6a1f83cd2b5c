import type { Partner, RideType } from '@kitna/core';

/** Where this many partners have no vehicle, the others are not asked. */
const MAX_CANDIDATE_COUNT = 16;

const rotateList = <Item>(items: Item[], offset: number): Item[] => {
  const startIndex = offset % items.length;
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
};

/**
 * The partners to try for one map cell, in order. The order alternates between ride types, so that
 * the first few cover each tab. It is stable for a `cellIndex`, so that markers move instead of
 * changing, and differs between cells, so that the load spreads over all partners.
 */
export const listNearbyCandidates = (
  partners: Partner[],
  rideTypes: RideType[],
  cellIndex: number,
): Partner[] => {
  const queues = rideTypes.map(rideType =>
    rotateList(
      partners.filter(partner => partner.rideTypes.includes(rideType)),
      cellIndex,
    ),
  );
  const rounds = Array.from({ length: MAX_CANDIDATE_COUNT }, (_, index) =>
    queues.flatMap(queue => queue[index] ?? []),
  );
  return [...new Set(rounds.flat())].slice(0, MAX_CANDIDATE_COUNT);
};

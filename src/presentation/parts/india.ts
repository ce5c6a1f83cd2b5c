import type { Point } from '@kitna/core';

/** What a map shows when nothing is known of where the rider is. */
export const ALL_INDIA: Point[] = [
  { lat: 8, lng: 70 },
  { lat: 32, lng: 90 },
];

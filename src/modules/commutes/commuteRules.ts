import {
  MAX_COMMUTES,
  createLegTrip,
  stopsProblem,
  usesPlace,
  type CommuteFields,
  type SavedPlace,
  type StoredCommute,
} from '@kitna/core';
import isEqual from 'fast-deep-equal';

export const COMMUTE_LIMIT_MESSAGE = `You can keep ${MAX_COMMUTES} commutes. Delete one to make room.`;

/** Returns true if both Home and Work are saved and no commute joins them. */
export const lacksWorkCommute = (
  commutes: readonly CommuteFields[],
  places: readonly SavedPlace[],
): boolean =>
  places.filter(({ kind }) => kind !== 'custom').length === 2 &&
  !commutes.some(commute => usesPlace(commute, 'home') && usesPlace(commute, 'work'));

/** Returns the message for two places that no cab or auto would be quoted between. */
export const getDistanceError = (from: SavedPlace, to: SavedPlace): string | undefined => {
  const problem = stopsProblem(createLegTrip({ from, to }, 'cab'));
  if (problem === 'too_far') return 'These places are too far apart for a city cab or auto.';
  return problem && 'These places are too close together for a ride.';
};

/**
 * Applies to `stored` only the parts that differ between `original` and `edited`: the places, the
 * schedule or the reminder. A changed schedule has new departures, so it clears the skip.
 */
export const mergeCommuteEdit = (
  stored: StoredCommute,
  original: CommuteFields,
  edited: CommuteFields,
): StoredCommute => {
  const hasChanged = (...names: (keyof CommuteFields)[]): boolean =>
    names.some(name => !isEqual(original[name], edited[name]));
  const { fromPlaceId, toPlaceId, days, leaveMinute, returnMinute, reminderLeadMin } = edited;
  const schedule = { days, leaveMinute, returnMinute, skip: null };
  return {
    ...stored,
    ...(hasChanged('fromPlaceId', 'toPlaceId') && { fromPlaceId, toPlaceId }),
    ...(hasChanged('days', 'leaveMinute', 'returnMinute') && schedule),
    ...(hasChanged('reminderLeadMin') && { reminderLeadMin }),
  };
};

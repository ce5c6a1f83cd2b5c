import * as z from 'zod';
import type { SavedPlace } from '../place';
import type { IsoTime } from '../time';

export const MAX_COMMUTES = 10;

/** The only ids that the security rules accept, which is how they limit the number. */
export const COMMUTE_IDS = Array.from({ length: MAX_COMMUTES }, (_, index) => String(index + 1));

/** ISO weekdays: Monday is 1 and Sunday is 7. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const REMINDER_LEADS_MIN = [5, 10, 20] as const;

/** Minutes after midnight IST. */
const minuteOfDaySchema = z
  .int()
  .min(0)
  .lt(24 * 60)
  .multipleOf(5);

export const commuteSchema = z
  .object({
    fromPlaceId: z.string().min(1, 'Choose where you start.'),
    toPlaceId: z.string().min(1, 'Choose where you go.'),
    /** The days of the outward leg. */
    days: z.array(z.literal(WEEKDAYS)).min(1, 'Choose at least one day.'),
    leaveMinute: minuteOfDaySchema,
    /** Null for a one-way commute. If it is less than `leaveMinute`, it is on the next day. */
    returnMinute: minuteOfDaySchema.nullable(),
    /** Null if the reminder is off. */
    reminderLeadMin: z.literal(REMINDER_LEADS_MIN).nullable(),
  })
  .refine(({ fromPlaceId, toPlaceId }) => fromPlaceId !== toPlaceId, {
    path: ['toPlaceId'],
    message: 'Choose two different places.',
  })
  .refine(({ leaveMinute, returnMinute }) => leaveMinute !== returnMinute, {
    path: ['returnMinute'],
    message: 'Choose a different time to come back.',
  });
export type CommuteFields = z.infer<typeof commuteSchema>;

/** `users/{uid}/commutes/{id}` */
export interface StoredCommute extends CommuteFields {
  /** Identifies the commute, because a deleted commute's id is reused. */
  createdAt: IsoTime;
  /** The departures in this inclusive range are skipped. */
  skip: { from: IsoTime; until: IsoTime } | null;
}

export interface Commute extends StoredCommute {
  id: string;
}

export interface ResolvedCommute extends Commute {
  from: SavedPlace;
  to: SavedPlace;
}

/** Returns undefined if either of the commute's places is not in `places`. */
export const resolveCommute = (
  commute: Commute,
  places: readonly SavedPlace[],
): ResolvedCommute | undefined => {
  const from = places.find(({ id }) => id === commute.fromPlaceId);
  const to = places.find(({ id }) => id === commute.toPlaceId);
  return from && to && { ...commute, from, to };
};

export const usesPlace = ({ fromPlaceId, toPlaceId }: CommuteFields, placeId: string): boolean =>
  fromPlaceId === placeId || toPlaceId === placeId;

export const returnsNextDay = ({
  leaveMinute,
  returnMinute,
}: Pick<CommuteFields, 'leaveMinute' | 'returnMinute'>): boolean =>
  returnMinute !== null && returnMinute < leaveMinute;

/** Maps a place's previous id to its new id, or to undefined if that place no longer exists. */
export type PlaceIdChanges = ReadonlyMap<string, string | undefined>;

/** Returns undefined if `changes` leave the commute without two different places. */
export const applyPlaceIdChanges = (
  commute: StoredCommute,
  changes: PlaceIdChanges,
): StoredCommute | undefined => {
  const [fromPlaceId, toPlaceId] = [commute.fromPlaceId, commute.toPlaceId].map(id =>
    changes.has(id) ? changes.get(id) : id,
  );
  if (!fromPlaceId || !toPlaceId || fromPlaceId === toPlaceId) return undefined;
  return { ...commute, fromPlaceId, toPlaceId };
};

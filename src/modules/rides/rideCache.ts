import { getMonth, startOf, type Month, type Ride } from '@kitna/core';
import isEqual from 'fast-deep-equal';
import { PAGE_SIZE, type PastFilter, type PastRideList, type RideCache } from './types';

export const getIds = (rides: readonly Ride[]): string[] => rides.map(ride => ride.id);

export const selectRides = ({ ridesById }: RideCache, ids: readonly string[]): Ride[] =>
  ids.flatMap(id => ridesById[id] ?? []);

/** Returns the followed rides, earliest first. */
export const selectFollowedRides = (cache: RideCache): Ride[] =>
  selectRides(cache, cache.followedIds ?? []).sort((a, b) => startOf(a) - startOf(b));

const getEndMonth = (ride: Ride): Month => getMonth(ride.endedAt ?? ride.updatedAt);

/** Returns the completed rides of `month`, or undefined if some may be on a page that is not loaded. */
export const selectListedMonth = (cache: RideCache, month: Month): Ride[] | undefined => {
  const list = cache.pastLists.completed;
  if (!list) return undefined;
  const rides = selectRides(cache, list.ids);
  const isMonthLoaded = !list.hasMore || rides.some(ride => getEndMonth(ride) < month);
  return isMonthLoaded ? rides.filter(ride => getEndMonth(ride) === month) : undefined;
};

/** Keeps the identity of each unchanged ride, and of `ridesById` if no ride has changed. */
export const mergeRides = (
  ridesById: RideCache['ridesById'],
  rides: readonly Ride[],
): RideCache['ridesById'] => {
  const changedRides = rides.filter(ride => !isEqual(ride, ridesById[ride.id]));
  if (changedRides.length === 0) return ridesById;
  return { ...ridesById, ...Object.fromEntries(changedRides.map(ride => [ride.id, ride])) };
};

const createList = (page: readonly Ride[]): PastRideList => ({
  ids: getIds(page),
  hasMore: page.length === PAGE_SIZE,
});

/** Keeps the ids that follow `page` in `list`, unless unread rides may lie between the two. */
export const replaceFirstPage = (list: PastRideList | undefined, page: Ride[]): PastRideList => {
  const overlapIndex = list?.ids.findIndex(id => id === page[PAGE_SIZE - 1]?.id) ?? -1;
  if (!list || overlapIndex < 0) return createList(page);
  return { ...list, ids: [...getIds(page), ...list.ids.slice(overlapIndex + 1)] };
};

export const appendPage = (list: PastRideList, page: Ride[]): PastRideList => ({
  ...createList(page),
  ids: [...list.ids, ...getIds(page)],
});

const getFirstPage = (list: PastRideList | undefined): PastRideList | undefined =>
  list && { ids: list.ids.slice(0, PAGE_SIZE), hasMore: list.ids.length >= PAGE_SIZE };

/** Keeps only the followed rides and the first page of each list. */
export const pruneRideCache = (cache: RideCache): RideCache => {
  const { followedIds } = cache;
  const completed = getFirstPage(cache.pastLists.completed);
  const cancelled = getFirstPage(cache.pastLists.cancelled);
  const keptIds = [followedIds, completed?.ids, cancelled?.ids].flatMap(ids => ids ?? []);
  return {
    ridesById: mergeRides({}, selectRides(cache, keptIds)),
    followedIds,
    pastLists: { completed, cancelled },
  };
};

interface Version1States {
  followedRides?: { rides: Ride[] };
  history?: Partial<Record<PastFilter, Ride[]>>;
  lastRide?: { ride?: Ride };
}

export const migrateRideCache = (storedState: unknown): RideCache => {
  const { followedRides, history, lastRide } = storedState as Version1States;
  const followed = followedRides?.rides;
  const completed = history?.completed ?? (lastRide?.ride && [lastRide.ride]);
  const cancelled = history?.cancelled;
  const allRides = [followed, completed, cancelled].flatMap(rides => rides ?? []);
  return {
    ridesById: mergeRides({}, allRides),
    followedIds: followed && getIds(followed),
    pastLists: {
      completed: completed && createList(completed),
      cancelled: cancelled && createList(cancelled),
    },
  };
};

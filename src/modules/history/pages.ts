import { UNRIDDEN_STATUSES, type Ride } from '@kitna/core';
import { documentId, limit, orderBy, query, startAfter, where } from 'firebase/firestore';
import { watchQuery } from '../../infrastructure/listeners';
import { createRiderCopy, createRiderStore } from '../../infrastructure/riderStores';
import { riderCollection } from '../auth';

export const PAGE_SIZE = 20;

const STATUSES = { completed: ['completed'], cancelled: UNRIDDEN_STATUSES };

export type PastFilter = keyof typeof STATUSES;

export const PAST_FILTERS = Object.keys(STATUSES) as PastFilter[];

interface Older {
  rides: Ride[];
  reachedEnd: boolean;
}

const NONE_YET: Older = { rides: [], reachedEnd: false };

/** The first page of each list, which stays up to date and opens offline. */
export const useLatest = createRiderCopy<Partial<Record<PastFilter, Ride[]>>>('history', {});

/** What follows the first page, as far as the rider has scrolled. */
export const useOlder = createRiderStore({ completed: NONE_YET, cancelled: NONE_YET });

const useInterrupted = createRiderStore({ completed: false, cancelled: false });

export const useHistoryInterrupted = (): boolean =>
  useInterrupted(({ completed, cancelled }) => completed || cancelled);

/** By end time, so that a ride which ends joins the first page however long ago it was booked. */
const watchPage = (
  filter: PastFilter,
  onPage: (page: Ride[]) => void,
  after?: Ride,
): (() => void) =>
  watchQuery<Ride>(
    query(
      riderCollection('rides'),
      where('status', 'in', STATUSES[filter]),
      orderBy('endedAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(after ? [startAfter(after.endedAt, after.id)] : []),
      limit(PAGE_SIZE),
    ),
    {
      onValue: page => {
        useInterrupted.setState({ [filter]: false });
        onPage(page);
      },
      onInterrupted: () => useInterrupted.setState({ [filter]: true }),
    },
  );

export const listedRides = (filter: PastFilter): Ride[] => [
  ...(useLatest.getState()[filter] ?? []),
  ...useOlder.getState()[filter].rides,
];

/** Rides pushed off the first page stay listed, unless unseen ones may lie in between. */
const takeFirstPage = (filter: PastFilter, page: Ride[]): void => {
  const listed = listedRides(filter);
  const seam = listed.findIndex(({ id }) => id === page[PAGE_SIZE - 1]?.id);
  useOlder.setState(older => ({
    [filter]: seam < 0 ? NONE_YET : { ...older[filter], rides: listed.slice(seam + 1) },
  }));
  useLatest.setState({ [filter]: page });
};

export const watchHistory = (): (() => void) => {
  const stops = PAST_FILTERS.map(filter => watchPage(filter, page => takeFirstPage(filter, page)));
  return () => stops.forEach(stop => stop());
};

/** Adds the page after `last`. It is a listener, so that it waits out a lost connection. */
export const watchNextPage = (filter: PastFilter, last: Ride): (() => void) => {
  const append = (page: Ride[]): void => {
    if (listedRides(filter).pop()?.id !== last.id) return;
    useOlder.setState(older => ({
      [filter]: { rides: [...older[filter].rides, ...page], reachedEnd: page.length < PAGE_SIZE },
    }));
  };
  return watchPage(filter, append, last);
};

/** Nothing listens to older pages, so they learn of a late rating or fare from the ride's detail. */
export const refreshOlderRide = (news: Ride): void => {
  for (const filter of PAST_FILTERS) {
    const older = useOlder.getState()[filter];
    const rides = older.rides.map(ride => (ride.id === news.id ? news : ride));
    if (rides.includes(news)) useOlder.setState({ [filter]: { ...older, rides } });
  }
};

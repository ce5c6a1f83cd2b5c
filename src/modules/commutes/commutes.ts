import {
  DAY_MS,
  createRideSample,
  extendSkip,
  toIso,
  type Commute,
  type CommuteDeparture,
  type StoredCommute,
} from '@kitna/core';
import { getServerTime } from '../../infrastructure/clock';
import { bindToStoreOwner } from '../../infrastructure/stores';
import { combineUnsubscribes, type Unsubscribe } from '../../infrastructure/subscriptions';
import type { Write } from '../../infrastructure/writes';
import {
  saveCommute,
  subscribeToCommutes,
  subscribeToCompletedRides,
  updateCommute,
  type CommuteEdit,
} from './commutesApi';
import { MAX_RIDE_SAMPLES, useCommutesStore } from './useCommutesStore';

const { replaceCommute, replaceRideSamples, setCommutes, setStatus } = useCommutesStore.getState();

/** Reads from a day before the latest stored sample, because a final fare can arrive late. */
const watchRideSamples = (): Unsubscribe => {
  const [latestSample] = useCommutesStore.getState().rideSamples;
  const since = toIso(latestSample ? Date.parse(latestSample.endedAt) - DAY_MS : 0);
  return subscribeToCompletedRides(since, MAX_RIDE_SAMPLES, {
    onResult: ({ status, data: rides }) => {
      if (status !== 'live') return;
      const samples = rides.flatMap(ride => createRideSample(ride) ?? []);
      replaceRideSamples(since, samples);
    },
  });
};

/** Subscribes to the commutes and, once the rider has one, to the rides for their statistics. */
export const watchCommutes = (): Unsubscribe => {
  let unsubscribeFromSamples: Unsubscribe | undefined;
  const unsubscribeFromCommutes = subscribeToCommutes({
    getCachedData: () => useCommutesStore.getState().commutes,
    onResult: ({ status, data: commutes }) => {
      if (status === 'live') setCommutes(commutes);
      setStatus(status);
      if (commutes?.length) unsubscribeFromSamples ??= watchRideSamples();
    },
  });
  return combineUnsubscribes([unsubscribeFromCommutes, () => unsubscribeFromSamples?.()]);
};

export const createSaveCommuteWrite = (edit: CommuteEdit): Write => ({
  key: `commute/${edit.createdAt}`,
  subject: 'Your commute',
  verb: 'saved',
  send: () => saveCommute(edit).then(bindToStoreOwner(saved => replaceCommute(saved.id, saved))),
});

const createUpdateWrite = (
  commute: Commute,
  verb: string,
  update: (stored: StoredCommute) => StoredCommute | undefined,
): Write => ({
  key: `commute/${commute.createdAt}`,
  subject: 'Your commute',
  verb,
  send: () =>
    updateCommute(commute, update).then(
      bindToStoreOwner(updated => replaceCommute(commute.id, updated)),
    ),
});

export const createDeleteCommuteWrite = (commute: Commute): Write =>
  createUpdateWrite(commute, 'deleted', () => undefined);

export const createSkipWrite = ({ commute, time }: CommuteDeparture): Write =>
  createUpdateWrite(commute, 'skipped', stored => ({
    ...stored,
    skip: extendSkip(stored.skip, time, getServerTime()),
  }));

export const createUndoSkipWrite = (commute: Commute): Write =>
  createUpdateWrite(commute, 'restored', stored => ({ ...stored, skip: null }));

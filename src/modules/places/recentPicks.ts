import { SAME_PLACE_METRES, metresBetween, type Stop } from '@kitna/core';
import { createRiderCopy } from '../../infrastructure/riderStores';

const MAX_RECENT_PICKS = 8;

const useRecents = createRiderCopy<{ picks: Stop[] }>('recentPicks', { picks: [] });

/** The latest first. They never leave the phone. */
export const useRecentPicks = (): Stop[] => useRecents(recents => recents.picks);

export const rememberPick = (pick: Stop): void => {
  const isAnother = (stop: Stop): boolean =>
    stop.name !== pick.name || metresBetween(stop, pick) > SAME_PLACE_METRES;
  useRecents.setState(({ picks }) => ({
    picks: [pick, ...picks.filter(isAnother)].slice(0, MAX_RECENT_PICKS),
  }));
};

export const clearRecentPicks = (): void => useRecents.setState({ picks: [] });

import {
  createStatementCsv,
  resolveTripLabels,
  type FareTotal,
  type Month,
  type Ride,
  type SavedPlace,
} from '@kitna/core';
import { getServices } from '../../infrastructure/services';

/** "15 rides", or "15 rides · total leaves out 1 with no final fare". */
export const formatTotalNote = ({ rideCount, unpricedCount }: FareTotal): string => {
  const countText = rideCount === 1 ? '1 ride' : `${rideCount || 'No'} rides`;
  if (unpricedCount === 0) return countText;
  return `${countText} · total leaves out ${unpricedCount} with no final fare`;
};

/** A stop keeps its label only while one of `places` still has it. */
export const shareStatement = (month: Month, rides: Ride[], places: SavedPlace[]): Promise<void> =>
  getServices().shareFile({
    name: `kitna-statement-${month}.csv`,
    mimeType: 'text/csv',
    text: createStatementCsv(
      rides.map(ride => ({ ...ride, trip: resolveTripLabels(ride.trip, places) })),
    ),
  });

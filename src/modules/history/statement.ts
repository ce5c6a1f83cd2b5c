import { createStatementCsv, type FareTotal, type Month, type Ride } from '@kitna/core';
import { getServices } from '../../infrastructure/services';

/** "15 rides", or "15 rides · total leaves out 1 with no final fare". */
export const formatTotalNote = ({ rideCount, unpricedCount }: FareTotal): string => {
  const countText = rideCount === 1 ? '1 ride' : `${rideCount || 'No'} rides`;
  if (unpricedCount === 0) return countText;
  return `${countText} · total leaves out ${unpricedCount} with no final fare`;
};

export const shareStatement = (month: Month, rides: readonly Ride[]): Promise<void> =>
  getServices().shareFile({
    name: `kitna-statement-${month}.csv`,
    mimeType: 'text/csv',
    text: createStatementCsv(rides),
  });

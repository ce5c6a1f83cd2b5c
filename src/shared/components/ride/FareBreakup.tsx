import type { Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { getFareLineRows } from '../quote/fareDetailRows';
import { DetailsCard } from '../ui';

/** The lines of the final fare. Renders nothing if the partner states none. */
export const FareBreakup = ({ ride }: { ride: Ride }): ReactElement | null =>
  ride.fareBreakup ? <DetailsCard rows={getFareLineRows(ride.fareBreakup)} /> : null;

import { formatClock, stopTitle, type IsoTime, type Ride } from '@kitna/core';
import type { ReactElement, ReactNode } from 'react';
import { StopLine, StopsCard, Text } from '../ui';

const renderTime = (time?: IsoTime): ReactNode =>
  time ? (
    <Text variant="small" color="secondary">
      {formatClock(time)}
    </Text>
  ) : null;

/** Each stop, with its time once the rider has been there. */
export const RideStops = ({ ride }: { ride: Ride }): ReactElement => {
  const { pickup, drop } = ride.trip;
  const droppedAt = ride.status === 'completed' ? ride.endedAt : undefined;
  const dropLabel = drop ? stopTitle(drop) : droppedAt && 'End of rental';
  return (
    <StopsCard
      pickup={<StopLine end="pickup" text={stopTitle(pickup)} note={renderTime(ride.startedAt)} />}
      drop={dropLabel && <StopLine end="drop" text={dropLabel} note={renderTime(droppedAt)} />}
    />
  );
};

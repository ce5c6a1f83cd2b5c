import { formatClock, inIst, stopDetail, stopTitle, type IsoTime, type Ride } from '@kitna/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StopLine, StopsCard, Text } from '../ui';

/** Shows each stop with its address and, once reached, its time. A multi-day trip shows dates too. */
export const RideStops = ({ ride }: { ride: Ride }): ReactElement => {
  const { pickup, drop, scheduledAt } = ride.trip;
  const droppedAt = ride.status === 'completed' ? ride.endedAt : undefined;
  const dropTitle = drop ? stopTitle(drop) : droppedAt && 'End of rental';
  const startTime = inIst(ride.startedAt ?? scheduledAt ?? ride.createdAt);
  const isMultiDay = droppedAt !== undefined && !inIst(droppedAt).isSame(startTime, 'day');

  const renderTime = (time?: IsoTime): ReactNode =>
    time ? (
      <Text variant="small" color="secondary" style={styles.time}>
        {isMultiDay && `${inIst(time).format('D MMM')}\n`}
        {formatClock(time)}
      </Text>
    ) : null;

  return (
    <StopsCard
      pickup={
        <StopLine
          end="pickup"
          text={stopTitle(pickup)}
          detail={stopDetail(pickup)}
          note={renderTime(ride.startedAt)}
        />
      }
      drop={
        dropTitle && (
          <StopLine
            end="drop"
            text={dropTitle}
            detail={drop && stopDetail(drop)}
            note={renderTime(droppedAt)}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({ time: { textAlign: 'right' } });

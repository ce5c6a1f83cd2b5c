import { RIDE_TYPE_NAMES, isScheduleOptional, type Trip } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getFailureMessage, type FailureReason } from '../../../infrastructure/failures';
import { refreshFares, type Comparison } from '../../../modules/quotes';
import { Button, EmptyState, type NoticeProps } from '../../../shared/components/ui';
import type { RootNavigation } from '../../../shared/navigation/params';
import { NoScheduledRidesNotice, TooSoonNotice, UnservedPickupNotice } from './TripNotices';

const ACTION_LABELS = {
  retry: 'Try again',
  back: 'Choose another ride type',
  drop: 'Change drop',
  outstation: 'See outstation fares',
};

type Explanation = NoticeProps & { actionName: keyof typeof ACTION_LABELS };

const explainFailure = (failure: FailureReason): Explanation => {
  const failureMessage = getFailureMessage(failure);
  switch (failure) {
    case 'too_close':
      return {
        icon: 'person-walking',
        title: 'Pickup and drop are too close',
        message: 'They need to be at least 200 m apart.',
        actionName: 'drop',
      };
    case 'too_far':
      return {
        icon: 'road',
        title: 'That’s an outstation trip',
        message: failureMessage,
        actionName: 'outstation',
      };
    case 'bus_disabled':
      return {
        vehicle: 'bus',
        title: 'Coming soon',
        message: 'Buses cannot be booked from this city yet.',
        actionName: 'back',
      };
    case 'offline':
      return {
        icon: 'plug-circle-xmark',
        accent: 'warning',
        title: 'You’re offline',
        message: 'Connect to see today’s fares.',
        actionName: 'retry',
      };
    default:
      return {
        icon: 'triangle-exclamation',
        accent: 'warning',
        title: 'We couldn’t get fares',
        message: failureMessage,
        actionName: 'retry',
      };
  }
};

const explainNoPartners = ({ rideType }: Trip): Explanation => ({
  icon: 'ban',
  title: 'Nobody serves this yet',
  message: `No partner offers ${RIDE_TYPE_NAMES[rideType].toLowerCase()} rides from this pickup.`,
  actionName: 'back',
});

const ALL_UNAVAILABLE: Explanation = {
  icon: 'hourglass-half',
  accent: 'warning',
  title: 'No fares right now',
  message: 'Every partner we asked is unavailable. That often passes in a minute.',
  actionName: 'retry',
};

const explainComparison = (trip: Trip, { failure, askedPartners }: Comparison): Explanation => {
  if (failure) return explainFailure(failure);
  return askedPartners?.length === 0 ? explainNoPartners(trip) : ALL_UNAVAILABLE;
};

/** A comparison that ended without a single fare: why, and what to do about it. */
export const NoFares = ({
  trip,
  comparison,
}: {
  trip: Trip;
  comparison: Comparison;
}): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const { failure, askedPartners } = comparison;
  if (failure === 'city_unsupported') return <UnservedPickupNotice trip={trip} />;
  if (trip.scheduledAt && failure === 'schedule_too_soon')
    return <TooSoonNotice trip={trip} scheduledAt={trip.scheduledAt} />;
  if (trip.scheduledAt && isScheduleOptional(trip.rideType) && askedPartners?.length === 0)
    return <NoScheduledRidesNotice trip={trip} />;

  const { actionName, ...notice } = explainComparison(trip, comparison);
  const actions = {
    retry: () => refreshFares(),
    back: () => navigation.goBack(),
    drop: () => navigation.navigate('Search', { end: 'drop', trip }),
    outstation: () =>
      navigation.navigate('Schedule', { trip: { ...trip, rideType: 'outstation' } }),
  };
  return (
    <EmptyState {...notice}>
      <Button label={ACTION_LABELS[actionName]} onPress={actions[actionName]} />
    </EmptyState>
  );
};

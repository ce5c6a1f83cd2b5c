import {
  RIDE_TYPE_NAMES,
  formatDayAndClock,
  formatPackage,
  isScheduleOptional,
  refusalWords,
  type IsoTime,
  type Trip,
  type TripMismatch,
} from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getServerTime } from '../../../infrastructure/clock';
import { refreshFares } from '../../../modules/quotes';
import { formatMismatch } from '../../../modules/trip';
import { Button, EmptyState } from '../../../shared/components/ui';
import type { RootNavigation } from '../../../shared/navigation/params';
import { useOpenCompare } from '../../../shared/navigation/useOpenCompare';
import { useTimeEditor } from './useTimeEditor';

/** Leaves room for two buttons on a short screen. */
const HALO_SIZE = 88;

interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface TripNoticeProps {
  icon: string;
  title: string;
  message: string;
  /** The first is the primary button. */
  actions: NoticeAction[];
}

const TripNotice = ({ actions, ...notice }: TripNoticeProps): ReactElement => (
  <EmptyState haloSize={HALO_SIZE} {...notice}>
    {actions.map((action, index) => (
      <Button key={action.label} variant={index === 0 ? 'primary' : 'ghost'} {...action} />
    ))}
  </EmptyState>
);

const createCompareAction = (label: string, trip: Trip): NoticeAction => ({
  label,
  onPress: () => refreshFares(trip),
});

/** Says why the ride does not fit the stops, and offers the one that does. */
export const MismatchNotice = ({
  trip,
  mismatch,
}: {
  trip: Trip;
  mismatch: TripMismatch;
}): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const openCompare = useOpenCompare();
  const message = formatMismatch(mismatch);
  const clearDrop = {
    label: 'Clear drop',
    onPress: () => openCompare({ ...trip, drop: undefined }),
  };
  const openSchedule = (): void =>
    navigation.navigate('Schedule', { trip: { ...trip, rideType: 'outstation' } });

  switch (mismatch.reason) {
    case 'package_too_small': {
      const rentalPackage = mismatch.fittingPackage;
      const label = `Compare ${formatPackage(rentalPackage)}`;
      const actions = [createCompareAction(label, { ...trip, rentalPackage }), clearDrop];
      return (
        <TripNotice
          icon="clock"
          title="That package is too small"
          message={message}
          actions={actions}
        />
      );
    }
    case 'rental_too_far': {
      const actions = [{ label: 'See outstation fares', onPress: openSchedule }, clearDrop];
      return (
        <TripNotice icon="road" title="Too far for a rental" message={message} actions={actions} />
      );
    }
    case 'outstation_too_near': {
      const actions = [createCompareAction('See cab and auto fares', { ...trip, rideType: 'cab' })];
      return (
        <TripNotice icon="city" title="That’s a city trip" message={message} actions={actions} />
      );
    }
    case 'return_too_soon': {
      const oneWay = createCompareAction('Go one way', { ...trip, returnAt: undefined });
      const actions = [{ label: 'Change return', onPress: openSchedule }, oneWay];
      return (
        <TripNotice
          icon="clock"
          title="That return is too soon"
          message={message}
          actions={actions}
        />
      );
    }
  }
};

/** Asks what to do about a pickup time that has come within the minimum lead time. */
export const TooSoonNotice = ({
  trip,
  scheduledAt,
}: {
  trip: Trip;
  scheduledAt: IsoTime;
}): ReactElement => {
  const { openTimeEditor, timeEditor } = useTimeEditor(trip);
  const actions = [{ label: 'Choose another time', onPress: openTimeEditor }];
  if (isScheduleOptional(trip.rideType))
    actions.push(createCompareAction('See fares for now', { ...trip, scheduledAt: undefined }));
  const departure = formatDayAndClock(scheduledAt, getServerTime());
  return (
    <>
      <TripNotice
        icon="clock"
        title="That time is too soon"
        message={`${departure} can no longer be booked. Partners need an hour’s notice.`}
        actions={actions}
      />
      {timeEditor}
    </>
  );
};

export const NoScheduledRidesNotice = ({ trip }: { trip: Trip }): ReactElement => (
  <TripNotice
    icon="calendar-xmark"
    title="No scheduled rides here yet"
    message={`No partner takes ${RIDE_TYPE_NAMES[trip.rideType].toLowerCase()} bookings ahead from this pickup.`}
    actions={[createCompareAction('See fares for now', { ...trip, scheduledAt: undefined })]}
  />
);

export const UnservedPickupNotice = ({ trip }: { trip: Trip }): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const changePickup = (): void => navigation.navigate('Search', { end: 'pickup', trip });
  return (
    <TripNotice
      icon="map-location-dot"
      title="Not yet in your city"
      message={refusalWords('city_unsupported')}
      actions={[{ label: 'Change pickup', onPress: changePickup }]}
    />
  );
};

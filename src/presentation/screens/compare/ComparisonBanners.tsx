import { SECOND_MS, findRideConflict, isPriced, type Trip } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useServerTime } from '../../../infrastructure/clock';
import { useExpired, type Comparison } from '../../../modules/quotes';
import { useUnfinishedRides } from '../../../modules/rides';
import { OfflineBanner } from '../../../shared/components/connection/OfflineBanner';
import { Banner } from '../../../shared/components/ui';
import type { RootNavigation } from '../../../shared/navigation/params';

const CONFLICT_CHECK_INTERVAL_MS = 15 * SECOND_MS;

const CONFLICT_MESSAGES = {
  ride_active: 'You already have a ride under way. You can book again once it ends.',
  ride_overlaps: 'This trip overlaps another ride that you have booked.',
};

interface RideConflictBannerProps {
  trip: Trip;
  /** The median of the durations that partners state. */
  durationMin?: number;
}

/** Says before a fare is chosen what `bookRide` would refuse. */
export const RideConflictBanner = memo(function RideConflictBanner({
  trip,
  durationMin,
}: RideConflictBannerProps): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const now = useServerTime(CONFLICT_CHECK_INTERVAL_MS);
  const conflict = findRideConflict(trip, useUnfinishedRides(), now, durationMin);
  if (!conflict) return null;
  const openRide = (): void => navigation.navigate('Ride', { rideId: conflict.rideId });
  return (
    <Banner
      icon="car-side"
      message={CONFLICT_MESSAGES[conflict.reason]}
      action={{ label: 'View ride', onPress: openRide }}
    />
  );
});

/** Says why the listed fares are expired, incomplete or cannot be booked. */
export const FreshnessBanner = ({ comparison }: { comparison: Comparison }): ReactElement => {
  // `quotes` is in arrival order, so the first one has the earliest `expiresAt`.
  const isExpired = useExpired(comparison.quotes.find(isPriced)?.expiresAt);
  if (isExpired)
    return <Banner icon="clock" message="These fares have expired. Refresh for current ones." />;
  if (!comparison.failure) return <OfflineBanner consequence="Booking needs a connection." />;
  return (
    <Banner
      icon="plug-circle-xmark"
      message="The connection dropped, so some partners are missing. Refresh to ask again."
    />
  );
};

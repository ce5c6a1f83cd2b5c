import { MINUTE_MS, RIDE_TYPE_NAMES, formatTripTerms, type Trip } from '@kitna/core';
import type { ReactElement } from 'react';
import { useServerTime } from '../../../infrastructure/clock';
import { Banner } from '../ui';

/** A rental's package and a scheduled trip's times. Other trips have no terms to show. */
export const TripTerms = ({ trip }: { trip: Trip }): ReactElement | null => {
  const now = useServerTime(MINUTE_MS);
  if (!trip.scheduledAt && !trip.rentalPackage) return null;
  const message = `${RIDE_TYPE_NAMES[trip.rideType]} · ${formatTripTerms(trip, now)}`;
  return <Banner icon="clock" accent="primary" message={message} />;
};

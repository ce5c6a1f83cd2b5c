import {
  RIDE_TYPE_NAMES,
  estimateRoute,
  formatDistance,
  formatDuration,
  getDistinctStopTitles,
  isPriced,
  stopTitle,
  type Quote,
  type Trip,
} from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getComparedRideTypes, useComparison } from '../../../modules/quotes';
import { Icon, Text, Touchable } from '../../../shared/components/ui';
import { size } from '../../../shared/theme';

/** "19 km · about 55 min". It has the ride type if no tab names it, or nothing is stated. */
const formatSubtitle = (trip: Trip, quotes: Quote[]): string => {
  const { distanceKm, durationMin } = estimateRoute(
    quotes.filter(isPriced).filter(quote => quote.rideType === trip.rideType),
  );
  const hasTabs = getComparedRideTypes(trip).length > 1;
  return [
    (!hasTabs || !(distanceKm || durationMin)) && RIDE_TYPE_NAMES[trip.rideType],
    distanceKm && formatDistance(distanceKm * 1000),
    durationMin && `about ${formatDuration(durationMin)}`,
  ]
    .filter(Boolean)
    .join(' · ');
};

export const TripTitle = ({ trip, onPress }: { trip: Trip; onPress: () => void }): ReactElement => {
  const subtitle = formatSubtitle(trip, useComparison(trip)?.quotes ?? []);
  const [from, to] = trip.drop
    ? getDistinctStopTitles(trip.pickup, trip.drop)
    : [stopTitle(trip.pickup)];
  const stops = to ? `${from} → ${to}` : `From ${from}`;
  return (
    <Touchable
      aria-label={`${stops}, ${subtitle}. Change stops`}
      onPress={onPress}
      style={styles.title}
    >
      <View style={styles.stops}>
        <Text variant="button" numberOfLines={1} style={styles.pickup}>
          {from}
        </Text>
        {to && <Icon name="arrow-right" size={11} color="secondary" />}
        <Text variant="button" numberOfLines={1} style={styles.drop}>
          {to}
        </Text>
      </View>
      <Text variant="small" color="secondary">
        {subtitle}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  title: { minHeight: size.touch, justifyContent: 'center' },
  stops: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  pickup: { flexShrink: 1 },
  // The pickup truncates first, so that a short drop name stays complete.
  drop: { flexShrink: 0, maxWidth: '55%' },
});

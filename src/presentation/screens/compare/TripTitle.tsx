import {
  RIDE_TYPE_NAMES,
  estimateRoute,
  formatDistance,
  formatDuration,
  getDistinctStopTitles,
  isPriced,
  isScheduleOptional,
  stopTitle,
  type Quote,
  type Trip,
} from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useComparison } from '../../../modules/quotes';
import { StopTitles } from '../../../shared/components/trip/StopTitles';
import { Icon, Text, Touchable } from '../../../shared/components/ui';
import { maxFontScale, size, space } from '../../../shared/theme';
import { useTimeEditor } from './useTimeEditor';

/** Each of the two lines reaches a full touch target with a `hitSlop` away from the other. */
const LINE_HEIGHT = size.touch / 2;

const SUBTITLE_TEXT_PROPS = {
  variant: 'small',
  color: 'secondary',
  maxFontSizeMultiplier: maxFontScale.controlRow,
} as const;

/** "19 km · about 55 min", or the ride type while no quote states either. */
const formatSubtitle = (trip: Trip, quotes: Quote[]): string => {
  const { distanceKm, durationMin } = estimateRoute(
    quotes.filter(isPriced).filter(quote => quote.rideType === trip.rideType),
  );
  const parts = [
    distanceKm && formatDistance(distanceKm * 1000),
    durationMin && `about ${formatDuration(durationMin)}`,
  ].filter(Boolean);
  return parts.length > 0 ? parts.join(' · ') : RIDE_TYPE_NAMES[trip.rideType];
};

/** For a city ride, it starts with "Now" or "Later" and opens the time picker. */
const TripSubtitle = ({ trip }: { trip: Trip }): ReactElement => {
  const subtitle = formatSubtitle(trip, useComparison(trip)?.quotes ?? []);
  const { openTimeEditor, timeEditor } = useTimeEditor(trip);
  if (!isScheduleOptional(trip.rideType)) {
    return (
      <Text {...SUBTITLE_TEXT_PROPS} style={styles.line}>
        {subtitle}
      </Text>
    );
  }
  const departure = trip.scheduledAt ? 'Later' : 'Now';
  return (
    <>
      <Touchable
        aria-label={`Pickup time: ${departure}, ${subtitle}`}
        hitSlop={{ bottom: LINE_HEIGHT }}
        onPress={openTimeEditor}
        style={[styles.line, styles.subtitle]}
      >
        <View style={styles.departure}>
          <Text {...SUBTITLE_TEXT_PROPS} variant="smallStrong" color="primary">
            {departure}
          </Text>
          <Icon name="chevron-down" size={10} color="primary" />
        </View>
        <Text {...SUBTITLE_TEXT_PROPS} style={styles.route}>
          {`· ${subtitle}`}
        </Text>
      </Touchable>
      {timeEditor}
    </>
  );
};

export const TripTitle = ({ trip, onPress }: { trip: Trip; onPress: () => void }): ReactElement => {
  const { pickup, drop } = trip;
  const stops = drop
    ? getDistinctStopTitles(pickup, drop).join(' → ')
    : `From ${stopTitle(pickup)}`;
  return (
    <>
      <Touchable
        aria-label={`${stops}. Change stops`}
        hitSlop={{ top: LINE_HEIGHT }}
        onPress={onPress}
        style={[styles.line, styles.stops]}
      >
        <StopTitles trip={trip} variant="button" maxFontSizeMultiplier={maxFontScale.controlRow} />
      </Touchable>
      <TripSubtitle trip={trip} />
    </>
  );
};

const styles = StyleSheet.create({
  line: { minHeight: LINE_HEIGHT },
  stops: { paddingTop: space.xs },
  subtitle: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  departure: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  route: { flexShrink: 1 },
});

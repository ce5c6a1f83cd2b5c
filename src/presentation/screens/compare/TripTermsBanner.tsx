import { formatTripTerms, type Trip } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getServerTime } from '../../../infrastructure/clock';
import { Banner } from '../../../shared/components/ui';
import { useNarrowScreen } from '../../../shared/hooks/useNarrowScreen';
import { space } from '../../../shared/theme';
import type { RootNavigation } from '../../../shared/navigation/params';
import { useTimeEditor } from './useTimeEditor';

/** Shows the rental package or the schedule of `trip`, if it has one, with a button to change it. */
export const TripTermsBanner = memo(function TripTermsBanner({
  trip,
}: {
  trip: Trip;
}): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const { openTimeEditor, timeEditor } = useTimeEditor(trip);
  const isNarrow = useNarrowScreen();
  if (!trip.rentalPackage && !trip.scheduledAt) return null;
  const changeTerms = (): void =>
    trip.rentalPackage ? navigation.navigate('RentalPackage', { trip }) : openTimeEditor();
  return (
    <View style={[styles.container, isNarrow && styles.narrowContainer]}>
      <Banner
        accent="primary"
        icon={trip.rentalPackage ? 'clock' : 'calendar-day'}
        message={formatTripTerms(trip, getServerTime())}
        action={{ label: 'Change', onPress: changeTerms }}
      />
      {timeEditor}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingHorizontal: space.edge, paddingBottom: space.xs },
  narrowContainer: { paddingHorizontal: space.md },
});

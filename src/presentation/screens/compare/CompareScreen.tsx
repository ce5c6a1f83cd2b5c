import {
  formatTripTerms,
  isPriced,
  RIDE_TYPE_NAMES,
  stopTitle,
  withStopsSwapped,
  type Trip,
} from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverNow } from '../../../infrastructure/clock';
import { compareFares, isAsking, useComparison } from '../../../modules/quotes';
import { Banner, Icon, IconButton, Screen, Text, Touchable } from '../../../shared/components';
import { size, space } from '../../../shared/theme';
import { BackButton } from '../../routes/HeaderButtons';
import type { RootScreenProps } from '../../routes/params';
import { Fares } from './Fares';
import { NoFares } from './NoFares';

const TripTitle = ({ trip, onPress }: { trip: Trip; onPress: () => void }): ReactElement => {
  const from = stopTitle(trip.pickup);
  const to = trip.drop && stopTitle(trip.drop);
  const when = trip.scheduledAt ? 'Scheduled' : 'Now';
  const terms = `${RIDE_TYPE_NAMES[trip.rideType]} · ${when}`;
  const stops = to ? `${from} to ${to}` : `From ${from}`;
  return (
    <Touchable
      aria-label={`${stops}, ${terms}. Change stops`}
      onPress={onPress}
      style={styles.title}
    >
      <View style={styles.stops}>
        <Text variant="button" numberOfLines={1} style={styles.stop}>
          {from}
        </Text>
        {to && <Icon name="arrow-right" size={11} color="secondary" />}
        <Text variant="button" numberOfLines={1} style={styles.stop}>
          {to}
        </Text>
      </View>
      <Text variant="small" color="secondary">
        {terms}
      </Text>
    </Touchable>
  );
};

/** Subscribes separately from the screen, so that a quotes chunk does not re-render the header. */
const ComparisonResults = (): ReactElement | null => {
  const comparison = useComparison(current => current);
  if (!comparison) return null;
  if (isAsking(comparison) || comparison.quotes.some(isPriced))
    return <Fares comparison={comparison} />;
  return <NoFares comparison={comparison} />;
};

export const CompareScreen = ({ navigation }: RootScreenProps<'Compare'>): ReactElement | null => {
  const trip = useComparison(comparison => comparison.trip);
  if (!trip) return null;
  const swapStops = (): void => compareFares(withStopsSwapped(trip));
  const changeStops = (): void =>
    navigation.navigate('Search', { end: trip.drop ? 'drop' : 'pickup', trip });
  const changeTerms = (): void =>
    navigation.navigate(trip.rentalPackage ? 'RentalPackage' : 'Schedule', { trip });
  return (
    <Screen
      title={<TripTitle trip={trip} onPress={changeStops} />}
      leading={<BackButton />}
      trailing={
        trip.drop && (
          <IconButton
            icon="arrow-right-arrow-left"
            label="Swap pickup and drop"
            color="secondary"
            onPress={swapStops}
          />
        )
      }
    >
      {(trip.rentalPackage ?? trip.scheduledAt) && (
        <View style={styles.terms}>
          <Banner
            accent="primary"
            icon={trip.rentalPackage ? 'clock' : 'calendar-day'}
            message={formatTripTerms(trip, serverNow())}
            action={{ label: 'Change', onPress: changeTerms }}
          />
        </View>
      )}
      <ComparisonResults />
    </Screen>
  );
};

const styles = StyleSheet.create({
  title: { minHeight: size.touch, justifyContent: 'center' },
  stops: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stop: { flexShrink: 1 },
  terms: { paddingHorizontal: space.edge, paddingBottom: space.sm },
});

import { isPriced, RIDE_TYPE_NAMES, stopTitle, withStopsSwapped, type Trip } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { compareFares, isAsking, useComparison } from '../../../modules/quotes';
import { Icon, IconButton, Screen, Text, Touchable } from '../../../shared/components/ui';
import { size } from '../../../shared/theme';
import { BackButton } from '../../../shared/navigation/HeaderButtons';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { Fares } from './Fares';
import { NoFares } from './NoFares';
import { TripTermsBanner } from './TripTermsBanner';

const TripTitle = ({ trip, onPress }: { trip: Trip; onPress: () => void }): ReactElement => {
  const from = stopTitle(trip.pickup);
  const to = trip.drop && stopTitle(trip.drop);
  const when = trip.scheduledAt ? 'Scheduled' : 'Now';
  const terms = `${RIDE_TYPE_NAMES[trip.rideType]} · ${when}`;
  const stops = to ? `${from} → ${to}` : `From ${from}`;
  return (
    <Touchable
      aria-label={`${stops}, ${terms}. Change stops`}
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
  return (
    <>
      <TripTermsBanner trip={comparison.trip} />
      <NoFares comparison={comparison} />
    </>
  );
};

export const CompareScreen = ({ navigation }: RootScreenProps<'Compare'>): ReactElement | null => {
  const trip = useComparison(comparison => comparison.trip);
  if (!trip) return null;
  const swapStops = (): void => compareFares(withStopsSwapped(trip));
  const changeStops = (): void =>
    navigation.navigate('Search', { end: trip.drop ? 'drop' : 'pickup', trip });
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
      <ComparisonResults />
    </Screen>
  );
};

const styles = StyleSheet.create({
  title: { minHeight: size.touch, justifyContent: 'center' },
  stops: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  pickup: { flexShrink: 1 },
  // The pickup truncates first, so that a short drop name stays complete.
  drop: { flexShrink: 0, maxWidth: '55%' },
});

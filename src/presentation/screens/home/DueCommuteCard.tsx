import {
  RIDE_TYPE_NAMES,
  createLegTrip,
  findCheapestQuote,
  formatRupees,
  type CommuteDeparture,
} from '@kitna/core';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../../infrastructure/connectivity';
import {
  formatDepartureTitle,
  formatUsualRide,
  useCommuteStats,
  useDueDeparture,
} from '../../../modules/commutes';
import {
  isComparisonLoading,
  useLiveComparison,
  useQuoteFilters,
  type Comparison,
} from '../../../modules/quotes';
import { useUsualRideType } from '../../../modules/trip';
import { SAVED_ICONS } from '../../../shared/components/places/placeIcons';
import { Icon, Text, Touchable } from '../../../shared/components/ui';
import { useIsScreenVisible } from '../../../shared/navigation/useIsScreenVisible';
import { useOpenCompare } from '../../../shared/navigation/useOpenCompare';
import { radius, space, useTheme } from '../../../shared/theme';

const SHOWN_RIDE_TYPES = ['auto', 'cab'] as const;

const getNoFaresText = (comparison: Comparison | undefined): string => {
  if (!comparison || isComparisonLoading(comparison)) return 'Getting fares…';
  if (comparison.failure) return 'Tap to compare fares';
  const hasFare = comparison.quotes.some(({ status }) => status === 'ok');
  return hasFare ? 'No fares match your filters' : 'No cabs or autos right now';
};

const LowestFares = ({ comparison }: { comparison?: Comparison }): ReactElement => {
  const isOnline = useOnline();
  const filters = useQuoteFilters();
  const quotes = SHOWN_RIDE_TYPES.flatMap(
    rideType => findCheapestQuote(comparison?.quotes ?? [], { rideType, filters }) ?? [],
  );
  if (!isOnline) return <Text variant="small">Fares need a connection</Text>;
  if (quotes.length === 0) return <Text variant="small">{getNoFaresText(comparison)}</Text>;
  return (
    <Text variant="small">
      {quotes.map(({ rideType, fareMin }, index) => (
        <Fragment key={rideType}>
          {`${index > 0 ? ' · ' : ''}${RIDE_TYPE_NAMES[rideType]} from `}
          <Text variant="smallStrong">{formatRupees(fareMin)}</Text>
        </Fragment>
      ))}
    </Text>
  );
};

const DepartureCard = ({ departure }: { departure: CommuteDeparture }): ReactElement => {
  const { colors } = useTheme();
  const openCompare = useOpenCompare();
  const trip = createLegTrip(departure.leg, useUsualRideType());
  const comparison = useLiveComparison(trip, useIsScreenVisible());
  const usualRideText = formatUsualRide(useCommuteStats(departure.commute));
  return (
    <Touchable
      onPress={() => openCompare(trip, { reusesComparison: true })}
      style={[styles.card, { backgroundColor: colors.primaryTint, borderColor: colors.primary }]}
    >
      <Icon name={SAVED_ICONS[departure.leg.to.kind]} size={18} color="primary" />
      <View style={styles.content}>
        <Text variant="strong">{formatDepartureTitle(departure)}</Text>
        <LowestFares comparison={comparison} />
        {usualRideText ? (
          <Text variant="caption" color="secondary">
            {usualRideText}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" size={14} color="primary" />
    </Touchable>
  );
};

export const DueCommuteCard = (): ReactElement | null => {
  const departure = useDueDeparture();
  return departure ? <DepartureCard departure={departure} /> : null;
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  content: { flex: 1, gap: 1, marginLeft: 10, marginRight: 2 },
});

import {
  MAX_ALTERNATIVES,
  RIDE_TYPE_NAMES,
  selectAlternatives,
  stopTitle,
  type Alternative,
  type PricedQuote,
  type Ride,
  type Trip,
} from '@kitna/core';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../../infrastructure/connectivity';
import {
  clearFilters,
  getSetAsidePartnerIds,
  isComparisonLoading,
  startComparison,
  useLiveComparison,
  useQuoteFilters,
  useRiderQuoteFacts,
} from '../../../modules/quotes';
import { OfflineBanner } from '../../../shared/components/connection/OfflineBanner';
import { QUOTE_ROW_HEIGHT, QuoteRow } from '../../../shared/components/quote/QuoteRow';
import { Banner, SectionLabel, SkeletonRows } from '../../../shared/components/ui';
import { useHeldWhileTouched } from '../../../shared/hooks/useHeldWhileTouched';
import { useNarrowScreen } from '../../../shared/hooks/useNarrowScreen';
import { useIsScreenVisible } from '../../../shared/navigation/useIsScreenVisible';

const formatReason = ({ quote, reason }: Alternative, isNarrow: boolean): string | undefined => {
  if (reason !== 'cheapest') return reason && 'Soonest';
  const shortText = `Lowest ${RIDE_TYPE_NAMES[quote.rideType].toLowerCase()}`;
  return isNarrow ? shortText : `${shortText} fare`;
};

const formatHeading = (ride: Ride, trip: Trip): string => {
  // The rider has left the pickup, so the heading says where these fares start.
  if (ride.startedAt) return `Available from ${stopTitle(trip.pickup)}`;
  return trip.scheduledAt ? 'Available for the same time' : 'Available now';
};

interface AlternativeFaresProps {
  ride: Ride;
  /** The result of `getRebookableTrip`. */
  trip: Trip;
  onSelect: (quote: PricedQuote) => void;
}

/** Live fares for `trip` from partners other than that of `ride`. */
export const AlternativeFares = ({ ride, trip, onSelect }: AlternativeFaresProps): ReactElement => {
  const { partnerId } = ride;
  const { rideType } = trip;
  const isNarrow = useNarrowScreen();
  const isOnline = useOnline();
  const filters = useQuoteFilters();
  const getRiderFacts = useRiderQuoteFacts();
  const latestComparison = useLiveComparison(trip, useIsScreenVisible());
  const { shown: comparison, touchHandlers } = useHeldWhileTouched(latestComparison);

  const { alternatives, hasUnfilteredFares } = useMemo(() => {
    const quotes = comparison?.quotes ?? [];
    const options = { rideType, setAsidePartnerIds: getSetAsidePartnerIds({ partnerId }) };
    return {
      alternatives: selectAlternatives(quotes, { ...options, filters }),
      hasUnfilteredFares: selectAlternatives(quotes, options).length > 0,
    };
  }, [comparison, filters, partnerId, rideType]);

  if (!isOnline) return <OfflineBanner consequence="Other partners’ fares need a connection." />;

  const isLoading = !comparison || isComparisonLoading(comparison);
  if (!isLoading && alternatives.length === 0) {
    if (comparison.failure) {
      const action = { label: 'Refresh', onPress: () => startComparison(trip) };
      return (
        <Banner
          icon="circle-exclamation"
          message="We couldn’t get other partners’ fares."
          action={action}
        />
      );
    }
    const message = hasUnfilteredFares
      ? 'No other partner’s fare matches your filters.'
      : 'No other partner has a fare right now.';
    const action = hasUnfilteredFares
      ? { label: 'Clear filters', onPress: clearFilters }
      : undefined;
    return <Banner icon="circle-info" message={message} action={action} />;
  }

  const missingCount = MAX_ALTERNATIVES - alternatives.length;
  return (
    <View {...touchHandlers}>
      <SectionLabel>{formatHeading(ride, trip)}</SectionLabel>
      <View style={styles.rows}>
        {alternatives.map(alternative => (
          <QuoteRow
            key={alternative.quote.id}
            {...getRiderFacts(alternative.quote)}
            quote={alternative.quote}
            fareCaption={formatReason(alternative, isNarrow)}
            onPress={onSelect}
          />
        ))}
      </View>
      {isLoading && missingCount > 0 && (
        <SkeletonRows
          label="Asking other partners"
          count={missingCount}
          rowHeight={QUOTE_ROW_HEIGHT}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // Offsets a row's own padding, so that its content lines up with the screen's.
  rows: { marginHorizontal: -10 },
});

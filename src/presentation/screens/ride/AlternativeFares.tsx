import {
  MAX_ALTERNATIVES,
  RIDE_TYPE_NAMES,
  findCheapestQuote,
  rankQuotes,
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
  getComparedRideTypes,
  getSetAsidePartnerIds,
  isComparisonLoading,
  startComparison,
  useLiveComparison,
  useQuoteFilters,
  useRiderQuoteFacts,
} from '../../../modules/quotes';
import { OfflineBanner } from '../../../shared/components/connection/OfflineBanner';
import { HiddenFareBanner } from '../../../shared/components/quote/HiddenFareBanner';
import { QUOTE_ROW_HEIGHT, QuoteRow } from '../../../shared/components/quote/QuoteRow';
import { Banner, SectionLabel, SkeletonRows } from '../../../shared/components/ui';
import { useHeldWhileTouched } from '../../../shared/hooks/useHeldWhileTouched';
import { useNarrowScreen } from '../../../shared/hooks/useNarrowScreen';
import { useIsScreenVisible } from '../../../shared/navigation/useIsScreenVisible';
import { space } from '../../../shared/theme';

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

  const { alternatives, hiddenQuote } = useMemo(() => {
    const quotes = comparison?.quotes ?? [];
    const options = { filters, setAsidePartnerIds: getSetAsidePartnerIds({ partnerId }) };
    const hiddenQuotes = getComparedRideTypes({ rideType }).flatMap(
      comparedType =>
        rankQuotes(quotes, 'cheapest', { ...options, rideType: comparedType }).cheaperHidden ?? [],
    );
    return {
      alternatives: selectAlternatives(quotes, { ...options, rideType }),
      hiddenQuote: findCheapestQuote(hiddenQuotes, {}),
    };
  }, [comparison, filters, partnerId, rideType]);

  if (!isOnline) return <OfflineBanner consequence="Other partners’ fares need a connection." />;

  const isLoading = !comparison || isComparisonLoading(comparison);
  const notice = comparison?.failure ? (
    <Banner
      icon="circle-exclamation"
      message={
        alternatives.length > 0
          ? 'The connection dropped, so some partners are missing.'
          : 'We couldn’t get other partners’ fares.'
      }
      action={{ label: 'Refresh', onPress: () => startComparison(trip) }}
    />
  ) : (
    hiddenQuote && <HiddenFareBanner quote={hiddenQuote} />
  );
  if (!isLoading && alternatives.length === 0)
    return notice ?? <Banner icon="circle-info" message="No other partner has a fare right now." />;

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
      {notice && <View style={styles.notice}>{notice}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  // Offsets a row's own padding, so that its content lines up with the screen's.
  rows: { marginHorizontal: -10 },
  notice: { marginTop: space.sm },
});

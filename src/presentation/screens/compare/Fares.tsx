import {
  countFilters,
  estimateRoute,
  findCheapestQuote,
  getApplicableFilters,
  rankQuotes,
  type PricedQuote,
  type SortOrder,
} from '@kitna/core';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  getProgress,
  useQuoteFilters,
  type CompareTarget,
  type Comparison,
} from '../../../modules/quotes';
import { useNarrowScreen } from '../../../shared/hooks/useNarrowScreen';
import { useOpenQuote } from '../../../shared/navigation/useOpenQuote';
import { space } from '../../../shared/theme';
import { FreshnessBanner, RideConflictBanner } from './ComparisonBanners';
import { EmptyList } from './EmptyList';
import { FilterSheet } from './FilterSheet';
import { ListControls } from './ListControls';
import { Progress } from './Progress';
import { QuoteList } from './QuoteList';
import { RideTypeTabs } from './RideTypeTabs';
import { TripTermsBanner } from './TripTermsBanner';

interface FaresProps {
  target: CompareTarget;
  comparison: Comparison;
}

export const Fares = ({ target, comparison }: FaresProps): ReactElement => {
  const { trip, setAsidePartnerIds } = target;
  const { rideType } = trip;
  const { quotes } = comparison;
  const [order, setOrder] = useState<SortOrder>('cheapest');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNarrow = useNarrowScreen();
  const filters = useQuoteFilters();
  const ranking = useMemo(
    () => rankQuotes(quotes, order, { rideType, filters, setAsidePartnerIds }),
    [quotes, order, rideType, filters, setAsidePartnerIds],
  );
  const openQuote = useOpenQuote();
  const handleOpenQuote = useCallback(
    (quote: PricedQuote) => openQuote(trip, quote, { setAsidePartnerIds }),
    [openQuote, trip, setAsidePartnerIds],
  );
  const openSheet = useCallback(() => setIsSheetOpen(true), []);

  const filterCount = countFilters(getApplicableFilters(filters, rideType));
  const progress = getProgress(comparison, rideType);
  const matchCount = ranking.priced.length + ranking.setAside.length;

  return (
    <>
      <ScrollView style={styles.header} alwaysBounceVertical={false}>
        <TripTermsBanner trip={trip} />
        <View style={[styles.controls, isNarrow && styles.narrowControls]}>
          <RideTypeTabs target={target} comparison={comparison} />
          <ListControls
            order={order}
            filterCount={filterCount}
            onChangeOrder={setOrder}
            onOpenFilters={openSheet}
          />
          <RideConflictBanner trip={trip} durationMin={estimateRoute(ranking.priced).durationMin} />
          <FreshnessBanner comparison={comparison} />
          <Progress {...progress} />
        </View>
      </ScrollView>
      {matchCount === 0 && !progress.isLoading ? (
        <EmptyList rideType={rideType} hiddenQuote={findCheapestQuote(quotes, { rideType })} />
      ) : (
        <QuoteList
          // The key remounts the list, which resets the scroll offset and renders only one viewport.
          key={JSON.stringify([rideType, order, filters])}
          ranking={ranking}
          order={order}
          isLoading={progress.isLoading}
          onOpenQuote={handleOpenQuote}
        />
      )}
      {isSheetOpen && (
        <FilterSheet
          rideType={rideType}
          quotes={quotes}
          filterCount={filterCount}
          matchCount={matchCount}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // With large text the controls scroll, so that the list keeps part of the screen.
  header: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
  controls: { gap: space.xs, paddingTop: space.xs, paddingHorizontal: space.edge },
  narrowControls: { paddingHorizontal: space.md },
});

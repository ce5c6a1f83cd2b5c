import {
  isPriced,
  rankQuotes,
  type PricedQuote,
  type SortOrder,
  type VehicleKind,
} from '@kitna/core';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isAsking, useExpired, type Comparison } from '../../../modules/quotes';
import { Banner, Button, EmptyState, SegmentedControl } from '../../../shared/components/ui';
import { space } from '../../../shared/theme';
import { OfflineBanner } from '../../../shared/components/connection/OfflineBanner';
import { useOpenQuote } from '../../../shared/navigation/useOpenQuote';
import { KindFilter } from './KindFilter';
import { Progress } from './Progress';
import { QuoteList } from './QuoteList';
import { KIND_NAMES } from './quoteWords';
import { TripTermsBanner } from './TripTermsBanner';

const SORT_NAMES: Record<SortOrder, string> = {
  cheapest: 'Cheapest',
  fastest: 'Fastest',
  bestValue: 'Best value',
};

const WarningBanner = ({ comparison }: { comparison: Comparison }): ReactElement => {
  // `quotes` is in arrival order, so the first one has the earliest `expiresAt`.
  const isExpired = useExpired(comparison.quotes.find(isPriced)?.expiresAt);
  if (isExpired)
    return <Banner icon="clock" message="These fares have expired. Refresh for current ones." />;
  if (!comparison.failure) return <OfflineBanner consequence="Booking needs a connection." />;
  return (
    <Banner
      icon="plug-circle-xmark"
      message="The connection dropped, so some partners are missing. Refresh to ask again."
    />
  );
};

interface SortControlProps {
  order: SortOrder;
  onChange: (order: SortOrder) => void;
}

// Memoized, like KindFilter and the rows, because `Fares` re-renders for every quotes chunk.
const SortControl = memo(function SortControl({ order, onChange }: SortControlProps): ReactElement {
  return (
    <SegmentedControl label="Sort by" options={SORT_NAMES} value={order} onChange={onChange} />
  );
});

export const Fares = ({ comparison }: { comparison: Comparison }): ReactElement => {
  const { trip, quotes } = comparison;
  const [order, setOrder] = useState<SortOrder>('cheapest');
  const [kind, setKind] = useState<VehicleKind>();
  const ranking = useMemo(
    () => rankQuotes(quotes, order, { filters: { vehicleKind: kind } }),
    [quotes, order, kind],
  );
  const isLoading = isAsking(comparison);
  const openQuote = useOpenQuote();
  const open = useCallback((quote: PricedQuote) => openQuote(trip, quote), [openQuote, trip]);

  return (
    <>
      <ScrollView style={styles.header} alwaysBounceVertical={false}>
        <TripTermsBanner trip={trip} />
        <View style={styles.controls}>
          <SortControl order={order} onChange={setOrder} />
          <KindFilter kind={kind} onChange={setKind} />
          <WarningBanner comparison={comparison} />
          <Progress comparison={comparison} />
        </View>
      </ScrollView>
      {kind && !isLoading && ranking.priced.length === 0 ? (
        <EmptyState
          vehicle={kind}
          title={`No ${KIND_NAMES[kind]} fares`}
          message="No partner has one for this trip right now."
        >
          <Button label="Show all vehicles" onPress={() => setKind(undefined)} />
        </EmptyState>
      ) : (
        // The key remounts the list, which resets the scroll offset and renders only one viewport.
        <QuoteList key={`${order} ${kind}`} ranking={ranking} isLoading={isLoading} onOpen={open} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // With large text the controls scroll, so that the list keeps part of the screen.
  header: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
  controls: { gap: space.xs, paddingHorizontal: space.edge },
});

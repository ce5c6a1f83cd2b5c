import {
  isPriced,
  rankQuotes,
  type PricedQuote,
  type SortOrder,
  type VehicleKind,
} from '@kitna/core';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isAsking, useExpired, type Comparison } from '../../../modules/quotes';
import { Banner, Button, EmptyState, SegmentedControl } from '../../../shared/components';
import { space } from '../../../shared/theme';
import { useOpenQuote } from '../../routes/useOpenQuote';
import { KindFilter } from './KindFilter';
import { Progress } from './Progress';
import { QuoteList } from './QuoteList';
import { KIND_NAMES } from './quoteWords';

const SORT_NAMES: Record<SortOrder, string> = {
  cheapest: 'Cheapest',
  fastest: 'Fastest',
  bestValue: 'Best value',
};

const Caveat = ({ comparison }: { comparison: Comparison }): ReactElement | null => {
  // Quotes are kept in the order they came, so the first is the first to expire.
  const expired = useExpired(comparison.quotes.find(isPriced)?.expiresAt);
  if (expired)
    return <Banner icon="clock" message="These fares have expired. Refresh for current ones." />;
  if (!comparison.failure) return null;
  return (
    <Banner
      icon="plug-circle-xmark"
      message="The connection dropped, so some partners are missing. Refresh to ask again."
    />
  );
};

export const Fares = ({ comparison }: { comparison: Comparison }): ReactElement => {
  const { trip, quotes } = comparison;
  const [order, setOrder] = useState<SortOrder>('cheapest');
  const [kind, setKind] = useState<VehicleKind>();
  const ranking = useMemo(() => rankQuotes(quotes, order, kind), [quotes, order, kind]);
  const asking = isAsking(comparison);
  const openQuote = useOpenQuote();
  const open = useCallback((quote: PricedQuote) => openQuote(trip, quote), [openQuote, trip]);

  return (
    <>
      <View style={styles.controls}>
        <SegmentedControl label="Sort by" options={SORT_NAMES} value={order} onChange={setOrder} />
        <KindFilter comparison={comparison} kind={kind} onChange={setKind} />
        <Caveat comparison={comparison} />
        <Progress comparison={comparison} />
      </View>
      {kind && !asking && ranking.priced.length === 0 ? (
        <EmptyState
          vehicle={kind}
          title={`No ${KIND_NAMES[kind]} fares`}
          message="No partner has one for this trip right now."
        >
          <Button label="Show all vehicles" onPress={() => setKind(undefined)} />
        </EmptyState>
      ) : (
        // A new list starts at its top and draws one screenful, however many quotes there are.
        <QuoteList key={`${order} ${kind}`} ranking={ranking} asking={asking} onOpen={open} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  controls: { gap: space.xs, paddingHorizontal: space.edge },
});

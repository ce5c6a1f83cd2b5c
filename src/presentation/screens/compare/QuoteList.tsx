import type { PricedQuote, Quote, Ranking } from '@kitna/core';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';
import { usePartnerLinks } from '../../../modules/partners';
import { SkeletonRows } from '../../../shared/components';
import { space } from '../../../shared/theme';
import { QUOTE_ROW_HEIGHT, QuoteRow } from './QuoteRow';
import { UnavailableRow } from './UnavailableRow';
import { useHeldWhileTouched } from './useHeldWhileTouched';

const ROWS_ON_A_SCREEN = 8;

// Reanimated skips both when the phone asks for reduced motion.
const fadeIn = FadeIn.duration(120);
const slide = LinearTransition.duration(200);

interface QuoteListProps {
  ranking: Ranking;
  asking: boolean;
  onOpen: (quote: PricedQuote) => void;
}

export const QuoteList = ({ ranking, asking, onOpen }: QuoteListProps): ReactElement => {
  const { shown, touchHandlers, scrollHandlers } = useHeldWhileTouched(ranking);
  const linked = usePartnerLinks().filter(link => link.status === 'linked');
  const rows = useMemo(() => [...shown.priced, ...shown.unavailable], [shown]);

  const rowFor = (quote: Quote): ReactElement =>
    quote.status === 'ok' ? (
      <QuoteRow
        quote={quote}
        cheapest={quote === shown.cheapest}
        extra={quote.fareMin - (shown.cheapest ?? quote).fareMin}
        unlinked={quote.needsLink && !linked.some(link => link.partnerId === quote.partnerId)}
        onOpen={onOpen}
      />
    ) : (
      <UnavailableRow quote={quote} />
    );

  const skeletons = (
    <View style={styles.skeletons}>
      <SkeletonRows
        label="Waiting for more fares"
        count={Math.max(1, ROWS_ON_A_SCREEN - rows.length)}
        rowHeight={QUOTE_ROW_HEIGHT}
      />
    </View>
  );

  return (
    <View style={styles.fill} {...touchHandlers}>
      <Animated.FlatList
        {...scrollHandlers}
        data={rows}
        renderItem={({ item }) => (
          <Animated.View entering={asking ? fadeIn : undefined}>{rowFor(item)}</Animated.View>
        )}
        itemLayoutAnimation={slide}
        // Sorting makes a new list, whose rows have not just arrived.
        skipEnteringExitingAnimations
        // Android would clip a sliding row by where it was, and leave a gap where it lands.
        removeClippedSubviews={false}
        initialNumToRender={ROWS_ON_A_SCREEN}
        windowSize={5}
        ListFooterComponent={asking ? skeletons : null}
        contentContainerStyle={styles.list}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.edge },
  skeletons: { paddingHorizontal: 11 },
});

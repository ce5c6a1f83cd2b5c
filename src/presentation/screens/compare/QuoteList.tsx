import type { PricedQuote, Quote, Ranking } from '@kitna/core';
import { memo, useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type CellRendererProps } from 'react-native';
import Animated, { FadeIn, LayoutAnimationConfig, LinearTransition } from 'react-native-reanimated';
import { usePartnerLinks } from '../../../modules/partners';
import { SkeletonRows } from '../../../shared/components/ui';
import { space } from '../../../shared/theme';
import { LowestFareProvider } from './FareDifference';
import { QUOTE_ROW_HEIGHT, QuoteRow } from './QuoteRow';
import { UnavailableRow } from './UnavailableRow';
import { useHeldWhileTouched } from './useHeldWhileTouched';

const VIEWPORT_ROW_COUNT = 8;

// Reanimated runs both on the UI thread, and skips them when reduce motion is enabled.
const ENTERING_ANIMATION = FadeIn.duration(120);
const LAYOUT_TRANSITION = LinearTransition.duration(200);

/** Animates only the first viewport: one insertion would otherwise animate every row below it. */
const QuoteCell = ({
  index,
  style,
  onLayout,
  children,
}: CellRendererProps<Quote>): ReactElement => {
  const isAnimated = index < VIEWPORT_ROW_COUNT;
  return (
    <Animated.View
      entering={isAnimated ? ENTERING_ANIMATION : undefined}
      layout={isAnimated ? LAYOUT_TRANSITION : undefined}
      style={style}
      onLayout={onLayout}
    >
      {children}
    </Animated.View>
  );
};

const QuoteSkeletons = memo(function QuoteSkeletons({
  rowCount,
}: {
  rowCount: number;
}): ReactElement {
  return (
    <View style={styles.skeletons}>
      <SkeletonRows label="Waiting for more fares" count={rowCount} rowHeight={QUOTE_ROW_HEIGHT} />
    </View>
  );
});

interface QuoteListProps {
  ranking: Ranking;
  isLoading: boolean;
  onOpen: (quote: PricedQuote) => void;
}

export const QuoteList = ({ ranking, isLoading, onOpen }: QuoteListProps): ReactElement => {
  // `isLoading` is held too: a skeleton that unmounts during a touch never emits `onTouchEnd`.
  const content = useMemo(() => ({ ...ranking, isLoading }), [ranking, isLoading]);
  const { shown, touchHandlers, scrollHandlers } = useHeldWhileTouched(content);
  const activeLinks = (usePartnerLinks() ?? []).filter(link => link.status === 'linked');
  const rows = useMemo(() => [...shown.priced, ...shown.unavailable], [shown]);
  const skeletonRowCount = Math.max(1, VIEWPORT_ROW_COUNT - rows.length);

  const renderRow = ({ item: quote }: { item: Quote }): ReactElement =>
    quote.status === 'ok' ? (
      <QuoteRow
        quote={quote}
        isCheapest={quote === shown.cheapest}
        isUnlinked={
          quote.needsLink && !activeLinks.some(link => link.partnerId === quote.partnerId)
        }
        onOpen={onOpen}
      />
    ) : (
      <UnavailableRow quote={quote} />
    );

  return (
    <View style={styles.fill} {...touchHandlers}>
      {/* A sort change remounts the list, and its rows must not fade in again. */}
      <LayoutAnimationConfig skipEntering>
        <LowestFareProvider lowestFare={shown.cheapest?.fareMin}>
          <FlatList
            {...scrollHandlers}
            data={rows}
            renderItem={renderRow}
            CellRendererComponent={QuoteCell}
            // Android clips an animating row by its previous position, which leaves a gap.
            removeClippedSubviews={false}
            initialNumToRender={VIEWPORT_ROW_COUNT}
            windowSize={3}
            ListFooterComponent={
              shown.isLoading ? <QuoteSkeletons rowCount={skeletonRowCount} /> : null
            }
            contentContainerStyle={styles.list}
          />
        </LowestFareProvider>
      </LayoutAnimationConfig>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: space.md, paddingBottom: space.edge },
  skeletons: { paddingHorizontal: 11 },
});

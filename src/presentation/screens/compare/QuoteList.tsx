import { type PricedQuote, type Quote, type Ranking, type SortOrder } from '@kitna/core';
import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type CellRendererProps } from 'react-native';
import Animated, { FadeIn, LayoutAnimationConfig, LinearTransition } from 'react-native-reanimated';
import { explainFirstRow, formatFareDifference, useRiderQuoteFacts } from '../../../modules/quotes';
import { HiddenFareBanner } from '../../../shared/components/quote/HiddenFareBanner';
import { QUOTE_ROW_HEIGHT, QuoteRow } from '../../../shared/components/quote/QuoteRow';
import { SkeletonRows, Text } from '../../../shared/components/ui';
import { space } from '../../../shared/theme';
import { UnavailableRow } from './UnavailableRow';
import { useHeldWhileTouched } from '../../../shared/hooks/useHeldWhileTouched';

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
  order: SortOrder;
  isLoading: boolean;
  onOpenQuote: (quote: PricedQuote) => void;
}

export const QuoteList = ({
  ranking,
  order,
  isLoading,
  onOpenQuote,
}: QuoteListProps): ReactElement => {
  // `isLoading` is held too: a skeleton that unmounts during a touch never emits `onTouchEnd`.
  const content = useMemo(() => ({ ...ranking, isLoading }), [ranking, isLoading]);
  const { shown, touchHandlers, scrollHandlers } = useHeldWhileTouched(content);
  const { priced, setAside, cheapest, cheaperHidden } = shown;
  // Deferred, so that a new cheapest row is drawn before every other row is relabelled.
  const baseline = useDeferredValue(cheapest);
  const getRiderFacts = useRiderQuoteFacts();
  const rows = useMemo(() => [...shown.priced, ...shown.setAside, ...shown.unavailable], [shown]);
  const skeletonRowCount = Math.max(1, VIEWPORT_ROW_COUNT - rows.length);

  const renderRow = ({ item: quote }: { item: Quote }): ReactElement => {
    if (quote.status === 'unavailable') return <UnavailableRow quote={quote} />;
    return (
      <>
        {quote === setAside[0] && (
          <Text variant="smallStrong" color="secondary" role="heading" style={styles.heading}>
            Already tried
          </Text>
        )}
        <QuoteRow
          {...getRiderFacts(quote)}
          quote={quote}
          isCheapest={quote === cheapest}
          fareCaption={baseline && formatFareDifference(quote, baseline)}
          rankReason={quote === priced[0] ? explainFirstRow(shown, order) : undefined}
          onPress={onOpenQuote}
        />
      </>
    );
  };

  return (
    <View style={styles.fill} {...touchHandlers}>
      {/* A change of tab, sort or filter remounts the list, and its rows must not fade in again. */}
      <LayoutAnimationConfig skipEntering>
        <FlatList
          {...scrollHandlers}
          data={rows}
          renderItem={renderRow}
          CellRendererComponent={QuoteCell}
          // Android clips an animating row by its previous position, which leaves a gap.
          removeClippedSubviews={false}
          initialNumToRender={VIEWPORT_ROW_COUNT}
          windowSize={3}
          ListHeaderComponent={
            cheaperHidden && (
              <View style={styles.banner}>
                <HiddenFareBanner quote={cheaperHidden} />
              </View>
            )
          }
          ListFooterComponent={
            shown.isLoading ? <QuoteSkeletons rowCount={skeletonRowCount} /> : null
          }
          contentContainerStyle={styles.list}
        />
      </LayoutAnimationConfig>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: space.md, paddingBottom: space.edge },
  banner: { paddingBottom: space.sm },
  heading: { paddingHorizontal: space.sm, paddingTop: space.edge },
  skeletons: { paddingHorizontal: 11 },
});

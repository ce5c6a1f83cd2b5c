import { formatFare, type PricedQuote } from '@kitna/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Text, Touchable, VehiclePicture } from '../../../shared/components/ui';
import { radius, space, useTheme } from '../../../shared/theme';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useNarrowScreen } from '../../../shared/hooks/useNarrowScreen';
import { FareDifference } from './FareDifference';
import { classAndEta } from './quoteWords';

export const QUOTE_ROW_HEIGHT = 82;

export const useImageWidth = (): number => (useNarrowScreen() ? 44 : 60);

interface QuoteRowProps {
  quote: PricedQuote;
  isCheapest: boolean;
  isUnlinked: boolean;
  onOpen: (quote: PricedQuote) => void;
}

export const QuoteRow = memo(function QuoteRow({
  quote,
  isCheapest,
  isUnlinked,
  onOpen,
}: QuoteRowProps): ReactElement {
  const { colors } = useTheme();
  const imageWidth = useImageWidth();
  const isStacked = useLargeText();
  const fareVariant = useNarrowScreen() ? 'strong' : 'fare';
  const variantStyle = isCheapest
    ? [styles.cheapest, { borderColor: colors.primary, backgroundColor: colors.primaryTint }]
    : { borderBottomColor: colors.line };
  return (
    <Touchable
      testID="quote"
      // No `aria-label`: the accessible name is the row's visible text, as WCAG 2.5.3 requires.
      accessibilityHint={isUnlinked ? 'Needs a linked account' : undefined}
      onPress={() => onOpen(quote)}
      style={[styles.row, variantStyle]}
    >
      <VehiclePicture kind={quote.vehicleKind} width={imageWidth} />
      <View style={[styles.body, !isStacked && styles.sideBySide]}>
        <View style={!isStacked && styles.grow}>
          <View style={styles.partner}>
            <Text variant="strong" numberOfLines={2} style={styles.shrink}>
              {quote.partnerName}
            </Text>
            {isUnlinked && <Icon name="link" size={11} color="secondary" />}
          </View>
          <Text variant="small">{classAndEta(quote)}</Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {quote.paymentMethods.join(' · ')}
          </Text>
        </View>
        <View style={[styles.fare, { alignItems: isStacked ? 'flex-start' : 'flex-end' }]}>
          <Text variant={fareVariant}>{formatFare(quote)}</Text>
          {isCheapest && <Badge label="Cheapest" accent="yellow" />}
          {quote.surge ? (
            <Badge label="Surge" accent="warning" icon="bolt" />
          ) : (
            <FareDifference fareMin={quote.fareMin} />
          )}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: QUOTE_ROW_HEIGHT,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  cheapest: { borderRadius: radius.control },
  body: { flex: 1, gap: space.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  partner: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fare: { gap: 2 },
});

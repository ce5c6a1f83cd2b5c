import { formatFare, formatRupees, type PricedQuote } from '@kitna/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Badge, Icon, Text, Touchable, VehiclePicture } from '../../../shared/components';
import { radius, space, useTheme } from '../../../shared/theme';
import { useLargeText } from '../../../shared/useLargeText';
import { classAndEta, quoteSentence } from './quoteWords';

export const QUOTE_ROW_HEIGHT = 82;
const NARROW_SCREEN = 360;

export const usePictureWidth = (): number => (useSafeAreaFrame().width < NARROW_SCREEN ? 44 : 60);

interface QuoteRowProps {
  quote: PricedQuote;
  cheapest: boolean;
  /** Rupees above the cheapest quote shown. */
  extra: number;
  unlinked: boolean;
  onOpen: (quote: PricedQuote) => void;
}

const FareNote = ({ quote, cheapest, extra }: QuoteRowProps): ReactElement => (
  <>
    {cheapest && <Badge label="Cheapest" accent="yellow" />}
    {quote.surge && <Badge label="Surge" accent="warning" icon="bolt" />}
    {!quote.surge && extra > 0 && (
      <Text variant="caption" color="secondary">
        {`${formatRupees(extra)} more`}
      </Text>
    )}
  </>
);

export const QuoteRow = memo(function QuoteRow(props: QuoteRowProps): ReactElement {
  const { quote, cheapest, unlinked, onOpen } = props;
  const { colors } = useTheme();
  const pictureWidth = usePictureWidth();
  const stacked = useLargeText();
  const look = cheapest
    ? [styles.cheapest, { borderColor: colors.primary, backgroundColor: colors.primaryTint }]
    : { borderBottomColor: colors.line };
  return (
    <Touchable
      testID="quote"
      aria-label={quoteSentence(quote, props)}
      onPress={() => onOpen(quote)}
      style={[styles.row, look]}
    >
      <VehiclePicture kind={quote.vehicleKind} width={pictureWidth} />
      <View style={[styles.body, !stacked && styles.sideBySide]}>
        <View style={!stacked && styles.grow}>
          <View style={styles.partner}>
            <Text variant="strong" numberOfLines={2} style={styles.shrink}>
              {quote.partnerName}
            </Text>
            {unlinked && <Icon name="link" size={11} color="secondary" />}
          </View>
          <Text variant="small">{classAndEta(quote)}</Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {quote.paymentMethods.join(' · ')}
          </Text>
        </View>
        <View style={[styles.fare, { alignItems: stacked ? 'flex-start' : 'flex-end' }]}>
          <Text variant="fare">{formatFare(quote)}</Text>
          <FareNote {...props} />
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

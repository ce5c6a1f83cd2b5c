import { formatFare, type PricedQuote } from '@kitna/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatHireTerms, type RiderQuoteFacts } from '../../../modules/quotes';
import { useLargeText } from '../../hooks/useLargeText';
import { useNarrowScreen } from '../../hooks/useNarrowScreen';
import { radius, space, useTheme } from '../../theme';
import { Badge, Text, Touchable } from '../ui';
import { PartnerVehicle } from './PartnerMark';
import { VehicleSummary } from './VehicleSummary';

export const QUOTE_ROW_HEIGHT = 78;

export const useVehicleWidth = (): number => (useNarrowScreen() ? 44 : 60);

interface QuoteRowProps extends RiderQuoteFacts {
  quote: PricedQuote;
  isCheapest?: boolean;
  /** Under the fare: "₹24 more". */
  fareCaption?: string;
  /** Why this row is the first of its list. */
  rankReason?: string;
  onPress: (quote: PricedQuote) => void;
}

const formatPaymentLine = ({ quote, isUnlinked, rating }: QuoteRowProps): string =>
  [
    isUnlinked && 'Link account',
    ...quote.paymentMethods,
    rating && `You\u00A0rated\u00A0★\u00A0${rating}`,
  ]
    .filter(Boolean)
    .join(' · ');

export const QuoteRow = memo(function QuoteRow(props: QuoteRowProps): ReactElement {
  const { quote, isCheapest, fareCaption, rankReason, failureNotice, onPress } = props;
  const { colors } = useTheme();
  const vehicleWidth = useVehicleWidth();
  const isStacked = useLargeText();
  const isNarrow = useNarrowScreen();
  const isHire = quote.rideType === 'rental' || quote.rideType === 'outstation';
  const hireTerms = isHire && quote.details ? formatHireTerms(quote.details) : undefined;
  const variantStyle = isCheapest
    ? [styles.cheapest, { borderColor: colors.primary, backgroundColor: colors.primaryTint }]
    : { borderBottomColor: colors.line };
  return (
    // No `aria-label`: the accessible name is the row's visible text, as WCAG 2.5.3 requires.
    <Touchable testID="quote" onPress={() => onPress(quote)} style={[styles.row, variantStyle]}>
      {!isStacked && <PartnerVehicle offer={quote} width={vehicleWidth} />}
      <View style={styles.fill}>
        <View style={[styles.body, !isStacked && styles.sideBySide]}>
          <View style={!isStacked && styles.fill}>
            <Text testID="partnerName" variant="strong" numberOfLines={2}>
              {quote.partnerName}
            </Text>
            <VehicleSummary offer={quote} />
            <Text variant="caption" color="secondary" numberOfLines={3}>
              {formatPaymentLine(props)}
            </Text>
          </View>
          <View style={isStacked ? styles.stackedFare : styles.fare}>
            <Text variant={isNarrow ? 'strong' : 'fare'}>{formatFare(quote)}</Text>
            {isCheapest && <Badge label="Cheapest" accent="yellow" />}
            {quote.surge && <Badge label="Surge" accent="warning" icon="bolt" />}
            {quote.isFixedFare && <Badge label="Fixed fare" accent="primary" />}
            {fareCaption && (
              <Text variant="caption" color="secondary">
                {fareCaption}
              </Text>
            )}
          </View>
        </View>
        {hireTerms && <Text variant="caption">{hireTerms}</Text>}
        {failureNotice && (
          <Text variant="caption" color="warning">
            {failureNotice}
          </Text>
        )}
        {rankReason && (
          <Text variant="captionStrong" color="primary">
            {rankReason}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: QUOTE_ROW_HEIGHT,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  cheapest: { borderRadius: radius.control },
  fill: { flex: 1 },
  body: { gap: space.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  fare: { alignItems: 'flex-end', gap: 2 },
  stackedFare: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
  },
});

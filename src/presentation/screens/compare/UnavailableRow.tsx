import type { UnavailableQuote } from '@kitna/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNAVAILABLE_MESSAGES } from '../../../modules/quotes';
import { useVehicleWidth } from '../../../shared/components/quote/QuoteRow';
import { Icon, Text } from '../../../shared/components/ui';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useTheme } from '../../../shared/theme';

export const UnavailableRow = memo(function UnavailableRow({
  quote,
}: {
  quote: UnavailableQuote;
}): ReactElement {
  const { colors } = useTheme();
  const vehicleWidth = useVehicleWidth();
  const isLargeText = useLargeText();
  return (
    <View accessible testID="unavailable" style={[styles.row, { borderColor: colors.line }]}>
      {!isLargeText && (
        <View style={[styles.icon, { width: vehicleWidth }]}>
          <Icon name="ban" color="secondary" />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="label" color="secondary" numberOfLines={2}>
          {quote.partnerName}
        </Text>
        <Text variant="caption" color="secondary">
          {UNAVAILABLE_MESSAGES[quote.reason]}
        </Text>
      </View>
      <Text variant="small" color="secondary" maxFontSizeMultiplier={1.3}>
        Unavailable
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 11,
    borderBottomWidth: 1,
  },
  icon: { alignItems: 'center' },
  text: { flex: 1 },
});

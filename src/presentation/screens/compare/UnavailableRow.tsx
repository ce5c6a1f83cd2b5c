import type { UnavailableQuote } from '@kitna/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../shared/components/ui';
import { space, useTheme } from '../../../shared/theme';
import { useImageWidth } from './QuoteRow';
import { UNAVAILABLE_WORDS } from './quoteWords';

export const UnavailableRow = memo(function UnavailableRow({
  quote,
}: {
  quote: UnavailableQuote;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible testID="unavailable" style={[styles.row, { borderColor: colors.line }]}>
      <View style={[styles.icon, { width: useImageWidth() }]}>
        <Icon name="ban" color="secondary" />
      </View>
      <View style={styles.words}>
        <Text variant="label" color="secondary" numberOfLines={2}>
          {quote.partnerName}
        </Text>
        <Text variant="caption" color="secondary">
          {UNAVAILABLE_WORDS[quote.reason]}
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
    gap: space.md,
    padding: 11,
    borderBottomWidth: 1,
  },
  icon: { alignItems: 'center' },
  words: { flex: 1 },
});

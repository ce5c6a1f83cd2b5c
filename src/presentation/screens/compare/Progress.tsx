import { Layout } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../../infrastructure/connectivity';
import { compareFares, isAsking, type Comparison } from '../../../modules/quotes';
import { Button, Text } from '../../../shared/components/ui';
import { radius, size, space, useTheme } from '../../../shared/theme';

const progressWords = (comparison: Comparison): string => {
  const { asked, settled, quotes } = comparison;
  if (asked === undefined) return 'Asking partners…';
  const answered = settled - quotes.filter(quote => quote.status === 'unavailable').length;
  const partners = `${asked} ${asked === 1 ? 'partner' : 'partners'}`;
  return isAsking(comparison)
    ? `Asking ${partners} · ${answered} answered`
    : `${answered} of ${partners} answered`;
};

export const Progress = ({ comparison }: { comparison: Comparison }): ReactElement => {
  const { colors } = useTheme();
  const isOnline = useOnline();
  const asking = isAsking(comparison);
  const percent = (100 * comparison.settled) / (comparison.asked ?? 1);
  return (
    <View style={styles.row}>
      <Text
        variant="small"
        color="secondary"
        aria-live={asking ? 'off' : 'polite'}
        style={styles.words}
      >
        {progressWords(comparison)}
      </Text>
      {asking ? (
        <Layout level="3" style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
        </Layout>
      ) : (
        <Button
          variant="ghost"
          compact
          icon="rotate-right"
          label="Refresh"
          // Offline, a refresh would only discard the quotes that have arrived.
          disabled={!isOnline}
          onPress={() => compareFares(comparison.trip)}
          style={styles.refresh}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    marginTop: -space.xs,
  },
  words: { flex: 1 },
  refresh: { marginRight: -space.sm },
  track: { position: 'absolute', left: 0, right: 0, bottom: 6, borderRadius: radius.round },
  bar: { height: 3, borderRadius: radius.round },
});

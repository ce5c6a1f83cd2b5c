import { Layout } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../../infrastructure/connectivity';
import { refreshFares, type ComparisonProgress } from '../../../modules/quotes';
import { Button, Text } from '../../../shared/components/ui';
import { maxFontScale, radius, size, space, useTheme } from '../../../shared/theme';

const formatProgress = ({ askedCount, answeredCount, isLoading }: ComparisonProgress): string => {
  if (askedCount === undefined) return 'Asking partners…';
  const partners = `${askedCount} ${askedCount === 1 ? 'partner' : 'partners'}`;
  return isLoading
    ? `Asking ${partners} · ${answeredCount} answered`
    : `${answeredCount} of ${partners} answered`;
};

export const Progress = (progress: ComparisonProgress): ReactElement => {
  const { colors } = useTheme();
  const isOnline = useOnline();
  const { askedCount = 1, settledCount, isLoading } = progress;
  const percent = (100 * settledCount) / askedCount;
  return (
    <View style={styles.row}>
      <Text
        variant="small"
        color="secondary"
        maxFontSizeMultiplier={maxFontScale.controlRow}
        aria-live={isLoading ? 'off' : 'polite'}
        style={styles.text}
      >
        {formatProgress(progress)}
      </Text>
      {isLoading ? (
        <Layout level="3" style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
        </Layout>
      ) : (
        <Button
          variant="ghost"
          compact
          icon="rotate-right"
          label="Refresh"
          maxFontSizeMultiplier={maxFontScale.controlRow}
          // Offline, a refresh would only discard the quotes that have arrived.
          disabled={!isOnline}
          onPress={() => refreshFares()}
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
  text: { flex: 1 },
  refresh: { marginRight: -space.sm },
  track: { position: 'absolute', left: 0, right: 0, bottom: 6, borderRadius: radius.round },
  bar: { height: 3, borderRadius: radius.round },
});

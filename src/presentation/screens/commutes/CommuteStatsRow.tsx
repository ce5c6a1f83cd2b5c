import { formatDuration, formatRupees, type ResolvedCommute } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommuteStats } from '../../../modules/commutes';
import { Text } from '../../../shared/components/ui';
import { radius, space, useTheme } from '../../../shared/theme';

const Statistic = ({ label, value }: { label: string; value: string }): ReactElement => (
  <View accessible style={styles.statistic}>
    <Text variant="fare">{value}</Text>
    <Text variant="caption" color="secondary">
      {label}
    </Text>
  </View>
);

export const CommuteStatsRow = ({ commute }: { commute: ResolvedCommute }): ReactElement | null => {
  const { colors } = useTheme();
  const { usualFare, usualDurationMin, monthRupees } = useCommuteStats(commute);
  if (usualFare === undefined && usualDurationMin === undefined) return null;
  return (
    <View style={[styles.row, { backgroundColor: colors.raised }]}>
      {usualFare !== undefined && <Statistic label="usual fare" value={formatRupees(usualFare)} />}
      {usualDurationMin !== undefined && (
        <Statistic label="usual time" value={formatDuration(usualDurationMin)} />
      )}
      {monthRupees > 0 && <Statistic label="this month" value={formatRupees(monthRupees)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
  },
  statistic: { flexGrow: 1, alignItems: 'center' },
});

import {
  MINUTE_MS,
  formatRupees,
  getMonth,
  listMonthsSpanning,
  type Month,
  type Ride,
} from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerTime } from '../../../infrastructure/clock';
import { formatTotalNote } from '../../../modules/history';
import { useUser } from '../../../modules/profile';
import { useMonthTotal } from '../../../modules/rides';
import { Text } from '../../../shared/components/ui';
import { radius, space, useTheme } from '../../../shared/theme';
import { MonthPicker } from './MonthPicker';
import { StatementButton } from './StatementButton';

/** A month's total and statement. It starts on the month of the first of `listedRides`, the latest. */
export const MonthCard = ({ listedRides }: { listedRides: Ride[] }): ReactElement => {
  const { colors } = useTheme();
  const now = useServerTime(MINUTE_MS);
  const signedUpAt = useUser()?.createdAt ?? now;
  const latestEndedAt = listedRides[0]?.endedAt ?? now;
  const earliestEndedAt = listedRides.at(-1)?.endedAt ?? now;
  const [selectedMonth, setSelectedMonth] = useState<Month>();
  const month = selectedMonth ?? getMonth(latestEndedAt);

  const { total, hasFailed } = useMonthTotal(month);
  const placeholder = hasFailed
    ? 'The total will appear as soon as we can reach Kitna.'
    : 'Adding up…';
  return (
    <View style={[styles.card, { borderColor: colors.line }]}>
      <View style={styles.row}>
        <MonthPicker
          months={listMonthsSpanning([signedUpAt, earliestEndedAt, latestEndedAt, now])}
          value={month}
          amount={total && formatRupees(total.rupees)}
          now={now}
          onChange={setSelectedMonth}
        />
        <StatementButton month={month} hasRides={Boolean(total?.rideCount)} />
      </View>
      <Text variant="small" color="secondary" aria-live="polite">
        {total ? formatTotalNote(total) : placeholder}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.edge,
    marginBottom: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
});

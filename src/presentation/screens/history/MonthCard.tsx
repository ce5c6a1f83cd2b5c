import {
  MINUTE_MS,
  formatRupees,
  getFareTotal,
  getMonth,
  listMonthsSpanning,
  type Month,
  type Ride,
} from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerTime } from '../../../infrastructure/clock';
import { formatTotalNote, shareStatement } from '../../../modules/history';
import { useUser } from '../../../modules/profile';
import { useMonthRides } from '../../../modules/rides';
import { showShareFailure } from '../../../shared/components/sharing/showShareFailure';
import { Chip, Text } from '../../../shared/components/ui';
import { radius, space, useTheme } from '../../../shared/theme';
import { MonthPicker } from './MonthPicker';

const StatementButton = ({ month, rides = [] }: { month: Month; rides?: Ride[] }): ReactElement => {
  // Android rejects a second share while the first is open.
  const [isSharing, setIsSharing] = useState(false);
  const handlePress = (): void => {
    setIsSharing(true);
    void shareStatement(month, rides)
      .catch(showShareFailure)
      .finally(() => setIsSharing(false));
  };
  return (
    <Chip
      icon="file-arrow-down"
      label="Statement"
      disabled={isSharing || rides.length === 0}
      onPress={handlePress}
    />
  );
};

/** A month's total and statement. It starts on the month of the first of `listedRides`, the latest. */
export const MonthCard = ({ listedRides }: { listedRides: Ride[] }): ReactElement => {
  const { colors } = useTheme();
  const now = useServerTime(MINUTE_MS);
  const signedUpAt = useUser()?.createdAt ?? now;
  const latestEndedAt = listedRides[0]?.endedAt ?? now;
  const earliestEndedAt = listedRides.at(-1)?.endedAt ?? now;
  const [selectedMonth, setSelectedMonth] = useState<Month>();
  const month = selectedMonth ?? getMonth(latestEndedAt);

  const { rides, status } = useMonthRides(month);
  const total = rides && getFareTotal(rides);
  const placeholder =
    status === 'failed' ? 'The total will appear as soon as we can reach Kitna.' : 'Adding up…';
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
        <StatementButton month={month} rides={rides} />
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

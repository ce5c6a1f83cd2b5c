import { formatDayAndClock, isUnfinished, type Ride } from '@kitna/core';
import { Layout } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getListedTime, getRideRowText } from '../../../modules/history';
import { PartnerVehicle } from '../../../shared/components/quote/PartnerMark';
import { Text } from '../../../shared/components/ui';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useNarrowScreen } from '../../../shared/hooks/useNarrowScreen';
import { radius, space, useTheme } from '../../../shared/theme';

/** The ride that Help is about, with the booking id that a support line asks for. */
export const RideCard = ({ ride, now }: { ride: Ride; now: number }): ReactElement => {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const isNarrowScreen = useNarrowScreen();
  const { title, amount } = getRideRowText(ride, now);
  return (
    <Layout level="2" style={styles.card}>
      <View style={!isLargeText && styles.row}>
        {!isLargeText && !isNarrowScreen && <PartnerVehicle offer={ride} />}
        <View style={!isLargeText && styles.fill}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" color="secondary">
            {formatDayAndClock(getListedTime(ride), now)} · {ride.partnerName}
          </Text>
        </View>
        {amount && !isUnfinished(ride) ? <Text variant="strong">{amount}</Text> : null}
      </View>
      {ride.partnerRideId ? (
        <View style={[styles.bookingId, { borderColor: colors.line }]}>
          <Text variant="caption" color="secondary">
            Booking ID
          </Text>
          <Text variant="captionStrong" selectable style={styles.shrink}>
            {ride.partnerRideId}
          </Text>
        </View>
      ) : null}
    </Layout>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  bookingId: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingTop: space.sm,
    borderTopWidth: 1,
  },
});

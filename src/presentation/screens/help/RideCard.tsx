import { formatDayAndClock, getDistinctStopTitles, type Ride } from '@kitna/core';
import { Layout } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getListedTime, getRideRowText } from '../../../modules/history';
import { PartnerVehicle } from '../../../shared/components/quote/PartnerMark';
import { Text } from '../../../shared/components/ui';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useNarrowScreen } from '../../../shared/hooks/useNarrowScreen';
import { radius, space } from '../../../shared/theme';

/** The ride that Help is about, with the booking id that a support line asks for. */
export const RideCard = ({ ride, now }: { ride: Ride; now: number }): ReactElement => {
  const isLargeText = useLargeText();
  const stacksAmount = useNarrowScreen() || isLargeText;
  const { pickup, drop } = ride.trip;
  const { title, amount } = getRideRowText(ride, now);
  const details = [formatDayAndClock(getListedTime(ride), now), ride.partnerRideId];
  const amountText = amount ? <Text variant="strong">{amount}</Text> : null;
  return (
    <Layout level="2" style={styles.card}>
      {!isLargeText && <PartnerVehicle offer={ride} />}
      <View style={styles.textColumn}>
        <Text variant="strong" numberOfLines={2}>
          {drop ? getDistinctStopTitles(pickup, drop).join(' → ') : title}
        </Text>
        <Text variant="small" color="secondary" selectable>
          {details.filter(Boolean).join(' · ')}
        </Text>
        {stacksAmount && amountText}
      </View>
      {!stacksAmount && amountText}
    </Layout>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  textColumn: { flex: 1 },
});

import { formatDayAndClock, getRideHeadline, SECOND_MS, startOf, type Ride } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServerTime } from '../../../infrastructure/clock';
import { formatDestination, useActiveRide, useUnfinishedRides } from '../../../modules/rides';
import { useIsDisconnected } from '../../../modules/tracking';
import type { RootNavigation } from '../../navigation/params';
import { radius, space, useTheme } from '../../theme';
import { Icon, ListRow, VehiclePicture } from '../ui';

const RideLink = ({ ride, live }: { ride: Ride; live?: boolean }): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const { colors } = useTheme();
  const now = useServerTime(15 * SECOND_MS);
  const headline = getRideHeadline(ride, now, useIsDisconnected());
  const title = live ? headline : `Scheduled · ${formatDayAndClock(startOf(ride), now)}`;
  const subtitle = `${ride.driver?.plate ?? ride.partnerName} · ${formatDestination(ride.trip)}`;
  return (
    <ListRow
      aria-label={`${live ? 'Live ride' : 'Next ride'}: ${title}. ${subtitle}`}
      leading={<VehiclePicture kind={ride.vehicleKind} width={48} />}
      title={title}
      titleColor={live ? 'primary' : 'text'}
      subtitle={subtitle}
      trailing={<Icon name="chevron-right" size={13} color="secondary" />}
      onPress={() => navigation.navigate('Ride', { rideId: ride.id })}
      style={[styles.link, { backgroundColor: live ? colors.primaryTint : colors.raised }]}
    />
  );
};

/** The active ride and the one that comes next. With neither, nothing shows. */
export const ActiveRideBanner = (): ReactElement => {
  const active = useActiveRide();
  const next = useUnfinishedRides().find(ride => ride.id !== active?.id);
  return (
    <>
      {active && <RideLink ride={active} live />}
      {next && <RideLink ride={next} />}
    </>
  );
};

const styles = StyleSheet.create({
  link: { paddingHorizontal: space.md, borderRadius: radius.control },
});

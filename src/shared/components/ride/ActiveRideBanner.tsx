import {
  formatDayAndClock,
  getRideHeadline,
  isUnfinished,
  SECOND_MS,
  startOf,
  type Ride,
} from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServerTime } from '../../../infrastructure/clock';
import {
  formatDestination,
  formatScheduleStatus,
  getCancelText,
  useActiveRide,
  useCancelStatus,
  useEndedRideWithSos,
  useOpenCancellations,
  useUnfinishedRides,
  type CancelStatus,
} from '../../../modules/rides';
import { useIsDisconnected } from '../../../modules/tracking';
import { useLargeText } from '../../hooks/useLargeText';
import type { RootNavigation } from '../../navigation/params';
import { radius, space, useTheme } from '../../theme';
import { Icon, ListRow, VehiclePicture } from '../ui';

const WARNING_COLORS = { color: 'warning', background: 'warningTint' } as const;

const VARIANTS = {
  live: { label: 'Live ride', color: 'primary', background: 'primaryTint' },
  next: { label: 'Next ride', color: 'text', background: 'raised' },
  ended: { label: 'Ended ride', ...WARNING_COLORS },
} as const;

/** Returns the title of whatever needs the rider's attention on the ride's screen. */
const getWarning = (ride: Ride, cancelStatus?: CancelStatus): string | undefined => {
  if (cancelStatus?.state === 'unknown') return 'Checking your cancellation';
  if (cancelStatus) return getCancelText(ride, cancelStatus).title;
  if (ride.offeredFare) return 'The fare has gone up';
  return ride.noDriverFee === undefined ? undefined : 'No driver yet. Wait or cancel?';
};

interface RideLinkProps {
  ride: Ride;
  variant: keyof typeof VARIANTS;
}

const RideLink = ({ ride, variant }: RideLinkProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const now = useServerTime(15 * SECOND_MS);
  const headline = getRideHeadline(ride, now, useIsDisconnected());
  const warning = getWarning(ride, useCancelStatus(ride));

  const isNext = variant === 'next';
  const title =
    warning ?? (isNext ? `Scheduled · ${formatDayAndClock(startOf(ride), now)}` : headline);
  const detail = isNext ? formatScheduleStatus(ride) : (ride.driver?.plate ?? ride.partnerName);
  const subtitle = `${detail} · ${formatDestination(ride.trip)}`;
  const { color, background } = warning ? WARNING_COLORS : VARIANTS[variant];
  return (
    <ListRow
      aria-label={`${VARIANTS[variant].label}: ${title}. ${subtitle}`}
      leading={!isLargeText && <VehiclePicture kind={ride.vehicleKind} width={48} />}
      title={title}
      titleColor={color}
      subtitle={subtitle}
      trailing={<Icon name="chevron-right" size={13} color="secondary" />}
      onPress={() => navigation.navigate('Ride', { rideId: ride.id })}
      style={[styles.link, { backgroundColor: colors[background] }]}
    />
  );
};

/**
 * The active ride, the next one, and an ended ride that still has SOS or whose driver may still
 * come. With none of them, nothing shows.
 */
export const ActiveRideBanner = (): ReactElement => {
  const activeRide = useActiveRide();
  const nextRide = useUnfinishedRides().find(ride => ride.id !== activeRide?.id);
  const rideWithSos = useEndedRideWithSos();
  const uncancelledRide = useOpenCancellations().find(({ ride }) => !isUnfinished(ride))?.ride;
  const endedRide = rideWithSos ?? uncancelledRide;
  return (
    <>
      {activeRide && <RideLink ride={activeRide} variant="live" />}
      {endedRide && <RideLink ride={endedRide} variant="ended" />}
      {nextRide && <RideLink ride={nextRide} variant="next" />}
    </>
  );
};

const styles = StyleSheet.create({
  link: { paddingHorizontal: space.md, borderRadius: radius.control },
});

import { getRideHeadline, getStaleSince, isScheduled, type Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getCancelText, useCancelStatus } from '../../../modules/rides';
import { useIsDisconnected } from '../../../modules/tracking';
import { Countdown } from '../../../shared/components/ride/Countdown';
import { Text } from '../../../shared/components/ui';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { radius, space, useTheme } from '../../../shared/theme';

const Otp = ({ label, code }: { label: string; code: string }): ReactElement => {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${[...code].join(' ')}`}
      style={[styles.otp, { backgroundColor: colors.primaryTint }]}
    >
      <Text variant="captionStrong" color="primary">
        {label}
      </Text>
      <Text variant="title" color="primary" style={styles.code}>
        {code}
      </Text>
    </View>
  );
};

interface RideHeadingProps {
  ride: Ride;
  now: number;
  detail: string;
}

export const RideHeading = ({ ride, now, detail }: RideHeadingProps): ReactElement => {
  const { colors } = useTheme();
  const largeText = useLargeText();
  const isDisconnected = useIsDisconnected();
  const cancelStatus = useCancelStatus(ride);
  const isCancelling = cancelStatus?.state === 'pending';
  const headline = isCancelling
    ? getCancelText(ride, cancelStatus).title
    : getRideHeadline(ride, now, isDisconnected);
  const deadline = isCancelling || isScheduled(ride, now) ? undefined : ride.driverDeadline;
  // The search outlasts its deadline while it waits for the rider's choice or for news.
  const hasCountdown = ride.noDriverFee === undefined && !getStaleSince(ride, now);
  const isOnTrip = ride.status === 'on_trip';
  const startOtp = ride.driverDeadline ? undefined : ride.otp;
  const otp = isOnTrip ? ride.endOtp : startOtp;
  return (
    <View style={[styles.row, largeText && styles.stacked]}>
      <View style={[styles.text, !largeText && styles.grow]}>
        <Text variant="title" role="heading" aria-live="polite">
          {headline}
        </Text>
        <Text variant="small" color="secondary" numberOfLines={3}>
          {detail}
        </Text>
        {isOnTrip && otp ? (
          <Text variant="caption" color="secondary">
            Give the end OTP only when you get out.
          </Text>
        ) : null}
        {deadline && hasCountdown ? (
          <Countdown until={deadline} label="We’ll keep looking for" overLabel="One last check…" />
        ) : null}
      </View>
      {deadline && !largeText ? (
        <ActivityIndicator size="large" color={colors.primary} aria-label="Searching" />
      ) : null}
      {otp ? <Otp label={isOnTrip ? 'End OTP' : 'OTP'} code={otp} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  text: { gap: 2 },
  grow: { flex: 1 },
  otp: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  code: { letterSpacing: 3 },
});

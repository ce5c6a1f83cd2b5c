import { getRideHeadline, isScheduled, type Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsDisconnected } from '../../../modules/tracking';
import { Countdown } from '../../../shared/components/ride/Countdown';
import { Text } from '../../../shared/components/ui';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { radius, space, useTheme } from '../../../shared/theme';

const Otp = ({ code }: { code: string }): ReactElement => {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={`OTP ${[...code].join(' ')}`}
      style={[styles.otp, { backgroundColor: colors.primaryTint }]}
    >
      <Text variant="captionStrong" color="primary">
        OTP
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
  const deadline = isScheduled(ride, now) ? undefined : ride.driverDeadline;
  const otp = ride.driverDeadline || ride.status === 'on_trip' ? undefined : ride.otp;
  return (
    <View style={[styles.row, largeText && styles.stacked]}>
      <View style={[styles.words, !largeText && styles.grow]}>
        <Text variant="title" role="heading" aria-live="polite">
          {getRideHeadline(ride, now, useIsDisconnected())}
        </Text>
        <Text variant="small" color="secondary" numberOfLines={3}>
          {detail}
        </Text>
        {deadline ? (
          <Countdown until={deadline} label="We’ll keep looking for" overLabel="One last check…" />
        ) : null}
      </View>
      {deadline ? (
        <ActivityIndicator size="large" color={colors.primary} aria-label="Searching" />
      ) : null}
      {otp ? <Otp code={otp} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  words: { gap: 2 },
  grow: { flex: 1 },
  otp: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  code: { letterSpacing: 3 },
});

import { startOf, type Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isConfirmed } from '../../../modules/rides';
import { Icon, Text } from '../../../shared/components/ui';
import { radius, space, useTheme, type ColorName } from '../../../shared/theme';

interface Fact {
  icon: string;
  color: ColorName;
  title: string;
  caption?: string;
}

const DONE = { icon: 'circle-check', color: 'primary' } as const;

const getScheduleFacts = (ride: Ride): Fact[] => [
  isConfirmed(ride)
    ? { ...DONE, title: `Confirmed by ${ride.partnerName}` }
    : {
        icon: 'hourglass-half',
        color: 'warning',
        title: 'Not confirmed yet',
        caption: `We are waiting for ${ride.partnerName}.`,
      },
  ride.driver
    ? { ...DONE, title: 'A driver is assigned' }
    : {
        icon: 'user-clock',
        color: 'secondary',
        title: 'No driver yet',
        caption: 'They will show here once assigned.',
      },
];

const getFacts = (ride: Ride, now: number): Fact[] => {
  if (ride.status === 'on_trip') return [];
  const facts = ride.trip.scheduledAt && now < startOf(ride) ? getScheduleFacts(ride) : [];
  if (!ride.note) return facts;
  return [
    ...facts,
    { icon: 'message', color: 'primary', title: ride.note, caption: 'Note for the driver' },
  ];
};

/** Until the pickup: whether a scheduled ride is confirmed and has a driver, and the rider's note. */
export const PickupFacts = ({ ride, now }: { ride: Ride; now: number }): ReactElement | null => {
  const { colors } = useTheme();
  const facts = getFacts(ride, now);
  if (facts.length === 0) return null;
  return (
    <View aria-live="polite" style={[styles.card, { borderColor: colors.line }]}>
      {facts.map(({ icon, color, title, caption }, index) => (
        <View key={index} style={styles.row}>
          <Icon fixedWidth name={icon} size={14} color={color} />
          <View style={styles.text}>
            <Text variant="label">{title}</Text>
            {caption && (
              <Text variant="caption" color="secondary">
                {caption}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    paddingHorizontal: 10,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});

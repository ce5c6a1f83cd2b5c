import { RIDE_TYPE_NAMES, formatFare, type Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/ui';
import { space } from '../../../shared/theme';

const Fact = ({ name, value }: { name: string; value?: string }): ReactElement | null =>
  value ? (
    <View style={styles.fact}>
      <Text color="secondary">{name}</Text>
      <Text variant="label" selectable style={styles.value}>
        {value}
      </Text>
    </View>
  ) : null;

/** What was booked, and what the partner asks for when a rider takes a ride up with them. */
export const RideFacts = ({ ride, when }: { ride: Ride; when: string }): ReactElement => {
  const kinds = new Set([RIDE_TYPE_NAMES[ride.trip.rideType], ride.vehicleClass]);
  return (
    <View style={styles.facts}>
      <Fact name="When" value={when} />
      <Fact name="Partner" value={ride.partnerName} />
      <Fact name="Ride" value={[...kinds].join(' · ')} />
      <Fact name="Estimate" value={formatFare(ride)} />
      <Fact name="Payment" value={ride.paymentMethod} />
      <Fact name="Booking ID" value={ride.partnerRideId} />
    </View>
  );
};

const styles = StyleSheet.create({
  facts: { gap: space.md },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  value: { maxWidth: '100%' },
});

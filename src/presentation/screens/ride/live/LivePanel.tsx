import { formatFare, stopTitle, type Ride, type RidePosition } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDestination } from '../../../../modules/rides';
import { ShareTripButton } from '../../../../shared/components/safety/ShareTripButton';
import { TripTerms } from '../../../../shared/components/trip/TripTerms';
import { Button, Text } from '../../../../shared/components/ui';
import { openDialler } from '../../../../shared/navigation/openDialler';
import { space } from '../../../../shared/theme';
import { PickupFacts } from '../PickupFacts';
import { RideHeading } from '../RideHeading';
import { DriverCard } from '../../../../shared/components/ride/DriverCard';
import { StageBar } from './StageBar';

interface LivePanelProps {
  ride: Ride;
  position?: RidePosition;
  now: number;
  onCancel?: () => void;
}

export const LivePanel = ({ ride, position, now, onCancel }: LivePanelProps): ReactElement => {
  const { trip, driver } = ride;
  const driverPhone = driver?.phoneMasked;
  const isOnTrip = ride.status === 'on_trip';
  const pickupLabel = `Pickup: ${stopTitle(trip.pickup)}`;
  const destinationLabel = formatDestination(trip);
  return (
    <>
      <RideHeading ride={ride} now={now} detail={isOnTrip ? destinationLabel : pickupLabel} />
      {trip.scheduledAt && !isOnTrip ? <TripTerms trip={trip} /> : null}
      <StageBar ride={ride} />
      {driver && <DriverCard ride={ride} driver={driver} />}
      <View style={styles.row}>
        {driverPhone ? (
          <Button
            compact
            variant="outline"
            icon="phone"
            label="Call"
            aria-label="Call driver"
            onPress={() => openDialler(driverPhone)}
            style={styles.action}
          />
        ) : null}
        <ShareTripButton ride={ride} position={position} style={styles.action} />
        {onCancel && (
          <Button
            compact
            variant="dangerOutline"
            label="Cancel"
            aria-label="Cancel ride"
            onPress={onCancel}
            style={styles.action}
          />
        )}
      </View>
      <PickupFacts ride={ride} now={now} />
      <View style={styles.row}>
        <Text variant="small" color="secondary" style={styles.shrink}>
          {isOnTrip ? pickupLabel : destinationLabel}
        </Text>
        <Text variant="smallStrong" style={styles.shrink}>
          {formatFare(ride)} · {ride.paymentMethod}
        </Text>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  action: { flexGrow: 1, minWidth: 80 },
  shrink: { flexShrink: 1 },
});

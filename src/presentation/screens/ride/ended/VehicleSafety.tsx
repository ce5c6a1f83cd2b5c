import type { Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRidePosition } from '../../../../modules/tracking';
import { ShareTripButton } from '../../../../shared/components/safety/ShareTripButton';
import { Button } from '../../../../shared/components/ui';
import { space } from '../../../../shared/theme';
import { DriverCard } from '../../../../shared/components/ride/DriverCard';
import { useCloseRideDialog } from '../useCloseRideDialog';

interface VehicleSafetyProps {
  ride: Ride;
  onClosed: () => void;
}

/** The plate and sharing, for a rider who may still be in the vehicle of an ended ride. */
export const VehicleSafety = ({ ride, onClosed }: VehicleSafetyProps): ReactElement => {
  const position = useRidePosition(ride.id);
  const { openDialog, dialog } = useCloseRideDialog(ride, onClosed);
  return (
    <View style={styles.section}>
      {ride.driver && <DriverCard ride={ride} driver={ride.driver} />}
      <View style={styles.row}>
        <ShareTripButton ride={ride} position={position} style={styles.action} />
        {ride.startedAt ? (
          <Button
            compact
            variant="outline"
            icon="flag-checkered"
            label="Close ride"
            onPress={openDialog}
            style={styles.action}
          />
        ) : null}
      </View>
      {dialog}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});

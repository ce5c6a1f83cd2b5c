import { formatFare, isScheduled, type Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { Button, Text } from '../../../../shared/components/ui';
import { RideStops } from '../../../../shared/components/ride/RideStops';
import { TripTerms } from '../../../../shared/components/trip/TripTerms';
import { RideHeading } from '../RideHeading';

interface WaitingPanelProps {
  ride: Ride;
  now: number;
  onCancel: () => void;
}

/** A ride that has had no driver yet. */
export const WaitingPanel = ({ ride, now, onCancel }: WaitingPanelProps): ReactElement => (
  <>
    <RideHeading
      ride={ride}
      now={now}
      detail={`${ride.partnerName} · ${ride.vehicleClass} · ${formatFare(ride)}`}
    />
    <TripTerms trip={ride.trip} />
    <RideStops ride={ride} />
    {isScheduled(ride, now) && (
      <Text variant="caption" color="secondary">
        Times are in IST. Your driver will show here once {ride.partnerName} assigns one.
      </Text>
    )}
    <Button
      variant="dangerOutline"
      label={isScheduled(ride, now) ? 'Cancel ride' : 'Cancel request'}
      onPress={onCancel}
    />
  </>
);

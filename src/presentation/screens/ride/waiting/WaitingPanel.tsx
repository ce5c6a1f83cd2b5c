import {
  formatFare,
  getRebookableTrip,
  isScheduled,
  isSearchSlow,
  type PricedQuote,
  type Ride,
} from '@kitna/core';
import type { ReactElement } from 'react';
import { RideStops } from '../../../../shared/components/ride/RideStops';
import { TripTerms } from '../../../../shared/components/trip/TripTerms';
import { Button, Text } from '../../../../shared/components/ui';
import { useLargeText } from '../../../../shared/hooks/useLargeText';
import { AlternativeFares } from '../AlternativeFares';
import { PickupFacts } from '../PickupFacts';
import { RideHeading } from '../RideHeading';

interface WaitingPanelProps {
  ride: Ride;
  now: number;
  onCancel?: () => void;
  /** Omit it while the rider cannot switch to another partner's quote. */
  onSwitch?: (quote: PricedQuote) => void;
}

/** A ride that has had no driver yet. In a slow search, other partners' fares replace its stops. */
export const WaitingPanel = ({
  ride,
  now,
  onCancel,
  onSwitch,
}: WaitingPanelProps): ReactElement => {
  const switchTrip = isSearchSlow(ride, now) ? getRebookableTrip(ride.trip, now) : undefined;
  // Large text would otherwise wrap inside the fare, at its dash.
  const fareSeparator = useLargeText() ? '\n' : ' · ';
  return (
    <>
      <RideHeading
        ride={ride}
        now={now}
        detail={`${ride.partnerName} · ${ride.vehicleClass}${fareSeparator}${formatFare(ride)}`}
      />
      <TripTerms trip={ride.trip} />
      {switchTrip && onSwitch ? (
        <AlternativeFares ride={ride} trip={switchTrip} onSelect={onSwitch} />
      ) : (
        <>
          <PickupFacts ride={ride} now={now} />
          <RideStops ride={ride} />
        </>
      )}
      {isScheduled(ride, now) && (
        <Text variant="caption" color="secondary">
          Times are in IST.
        </Text>
      )}
      {onCancel && (
        <Button
          variant="dangerOutline"
          label={isScheduled(ride, now) ? 'Cancel ride' : 'Cancel request'}
          onPress={onCancel}
        />
      )}
    </>
  );
};

import { SECOND_MS, isCancellable, isScheduled, type Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { useServerTime } from '../../../infrastructure/clock';
import type { MapViewProps } from '../../../infrastructure/mapView';
import { isAssigned } from '../../../modules/rides';
import { useRidePosition } from '../../../modules/tracking';
import { HelpButton } from '../../../shared/components/help/HelpButton';
import { ThemedMap } from '../../../shared/components/map/ThemedMap';
import { NightShareOffer } from '../../../shared/components/safety/NightShareOffer';
import { SosButton } from '../../../shared/components/safety/SosButton';
import { IconButton, MapSheetLayout } from '../../../shared/components/ui';
import type { CancelFlow } from './cancel/useCancelFlow';
import { LivePanel } from './live/LivePanel';
import { useLiveMap } from './live/useLiveMap';
import { RideDecisions } from './RideDecisions';
import { RideNotices } from './RideNotices';
import { SearchRings } from './waiting/SearchRings';
import { WaitingPanel } from './waiting/WaitingPanel';

interface UnfinishedRideProps {
  ride: Ride;
  cancelFlow: CancelFlow;
  onMinimise: () => void;
}

const getPickupView = ({
  trip: { pickup },
}: Ride): Pick<MapViewProps, 'still' | 'focus' | 'markers'> => ({
  still: true,
  focus: [pickup],
  markers: [{ id: 'pickup', kind: 'pickup', lat: pickup.lat, lng: pickup.lng }],
});

/** Scheduled, searching or live. The map, the sheet and an open popup persist across a status change. */
export const UnfinishedRide = ({
  ride,
  cancelFlow,
  onMinimise,
}: UnfinishedRideProps): ReactElement => {
  const now = useServerTime(5 * SECOND_MS);
  const position = useRidePosition(ride.id);
  const scheduled = isScheduled(ride, now);
  const { view, followAgain } = useLiveMap(ride, scheduled ? undefined : position);

  const isLive = isAssigned(ride);
  const isSearching = !isLive && !scheduled;
  const isCancelling = cancelFlow.status?.state === 'pending';
  // `RideDecisions` then has the button that cancels.
  const hasDecision = Boolean(cancelFlow.status ?? ride.offeredFare ?? ride.noDriverFee);
  const onCancel = isCancellable(ride) && !hasDecision ? cancelFlow.openPopup : undefined;
  return (
    <>
      <MapSheetLayout
        map={padding => (
          <>
            <ThemedMap {...(isSearching ? getPickupView(ride) : view)} padding={padding} />
            {isSearching && !isCancelling && <SearchRings padding={padding} />}
          </>
        )}
        isFixed={isSearching}
        topLeft={
          <>
            <IconButton floating icon="chevron-down" label="Minimise" onPress={onMinimise} />
            <HelpButton floating ride={ride} />
          </>
        }
        topRight={isLive && <SosButton ride={ride} />}
        aboveSheet={
          followAgain && (
            <IconButton
              floating
              icon="location-crosshairs"
              label="Follow the ride"
              onPress={followAgain}
            />
          )
        }
      >
        <RideDecisions ride={ride} cancelFlow={cancelFlow} />
        <RideNotices ride={ride} position={position} now={now} />
        <NightShareOffer ride={ride} position={position} now={now} />
        {isLive ? (
          <LivePanel ride={ride} position={position} now={now} onCancel={onCancel} />
        ) : (
          <WaitingPanel
            ride={ride}
            now={now}
            onCancel={onCancel}
            onSwitch={cancelFlow.status ? undefined : cancelFlow.openPopup}
          />
        )}
      </MapSheetLayout>
      {cancelFlow.popup}
    </>
  );
};

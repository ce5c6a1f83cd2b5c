import { SECOND_MS, isCancellable, isScheduled, type Ride } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { useServerNow } from '../../../infrastructure/clock';
import { useRidePosition } from '../../../modules/rides';
import { IconButton, MapSheetLayout } from '../../../shared/components';
import { ThemedMap } from '../../parts/ThemedMap';
import { SosButton } from '../safety/SosButton';
import { CancelPopup } from './CancelPopup';
import { LivePanel } from './live/LivePanel';
import { useLiveMap } from './live/useLiveMap';
import { RideNotices } from './RideNotices';
import { SearchingMap } from './waiting/SearchingMap';
import { WaitingPanel } from './waiting/WaitingPanel';

interface UnfinishedRideProps {
  ride: Ride;
  onMinimise: () => void;
}

/** Scheduled, searching or live. They share one sheet, so a question stays open across a change. */
export const UnfinishedRide = ({ ride, onMinimise }: UnfinishedRideProps): ReactElement => {
  const now = useServerNow(5 * SECOND_MS);
  const position = useRidePosition(ride.id);
  const [cancelling, setCancelling] = useState(false);
  const scheduled = isScheduled(ride, now);
  const { view, followAgain } = useLiveMap(ride, scheduled ? undefined : position);

  const live = ride.status !== 'searching';
  const cancel = (): void => setCancelling(true);
  return (
    <>
      <MapSheetLayout
        map={padding =>
          live || scheduled ? (
            <ThemedMap {...view} padding={padding} />
          ) : (
            <SearchingMap pickup={ride.trip.pickup} padding={padding} />
          )
        }
        topLeft={<IconButton floating icon="chevron-down" label="Minimise" onPress={onMinimise} />}
        topRight={live && <SosButton ride={ride} />}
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
        <RideNotices ride={ride} position={position} now={now} />
        {live ? (
          <LivePanel
            ride={ride}
            position={position}
            now={now}
            onCancel={isCancellable(ride) ? cancel : undefined}
          />
        ) : (
          <WaitingPanel ride={ride} now={now} onCancel={cancel} />
        )}
      </MapSheetLayout>
      {cancelling && <CancelPopup ride={ride} onClose={() => setCancelling(false)} />}
    </>
  );
};

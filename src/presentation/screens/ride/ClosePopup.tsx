import type { Ride } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../../infrastructure/failures';
import { closeRide } from '../../../modules/rides';
import { Banner, Button, Popup } from '../../../shared/components/ui';

export const ClosePopup = ({ ride, onKeep }: { ride: Ride; onKeep: () => void }): ReactElement => {
  const [{ busy, failure }, setProgress] = useState<{ busy?: boolean; failure?: string }>({});
  const close = (): void => {
    setProgress({ busy: true });
    closeRide(ride.id).catch((error: unknown) => setProgress({ failure: getErrorMessage(error) }));
  };
  return (
    <Popup
      icon="flag-checkered"
      accent="warning"
      title="Close this ride?"
      message={`Do this only once you are out of the vehicle: tracking and SOS end here. Settle the fare with ${ride.partnerName}.`}
      onDismiss={onKeep}
    >
      {failure ? <Banner icon="circle-exclamation" accent="danger" message={failure} /> : null}
      <Button variant="danger" label="Close ride" busy={busy} onPress={close} />
      <Button variant="ghost" label="I’m still riding" disabled={busy} onPress={onKeep} />
    </Popup>
  );
};

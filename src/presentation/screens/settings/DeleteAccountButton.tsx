import { useState, type ReactElement } from 'react';
import { useOnline } from '../../../infrastructure/connectivity';
import { deleteAccount } from '../../../modules/profile';
import { Button, showToast } from '../../../shared/components/ui';
import { RemovalPopup } from '../../../shared/components/account/RemovalPopup';
import { OpenRideButton } from './OpenRideButton';

export const DeleteAccountButton = (): ReactElement => {
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <Button
        variant="dangerGhost"
        label="Delete account"
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <RemovalPopup
          title="Delete your account?"
          message="Your profile, rides, saved places, trusted contacts, partner links and shared trips will be removed. This can’t be undone."
          removeLabel="Delete everything"
          keepLabel="Keep my account"
          remove={() => deleteAccount().then(showToast)}
          waysOut={{ ride_unfinished: <OpenRideButton onLeave={close} /> }}
          onClose={close}
        />
      )}
    </>
  );
};

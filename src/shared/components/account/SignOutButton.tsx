import { useState, type ReactElement } from 'react';
import { signOut } from '../../../modules/auth';
import { Button, Popup, type ButtonProps } from '../ui';

export const SignOutButton = (
  buttonProps: Pick<ButtonProps, 'variant' | 'disabled'>,
): ReactElement => {
  const [confirming, setConfirming] = useState(false);
  const closePopup = (): void => setConfirming(false);
  return (
    <>
      <Button
        variant="dangerGhost"
        {...buttonProps}
        label="Sign out"
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <Popup
          icon="arrow-right-from-bracket"
          accent="danger"
          title="Sign out?"
          message="Your rides, places and contacts are removed from this phone but stay in your account. A booked ride is not cancelled."
          onDismiss={closePopup}
        >
          <Button variant="danger" label="Sign out" onPress={() => void signOut()} />
          <Button variant="ghost" label="Stay signed in" onPress={closePopup} />
        </Popup>
      )}
    </>
  );
};

import { useState, type ReactElement } from 'react';
import { signOut } from '../../../modules/auth';
import { Button, Popup, type ButtonProps } from '../../../shared/components';

export const SignOutButton = (look: Pick<ButtonProps, 'variant' | 'disabled'>): ReactElement => {
  const [asking, setAsking] = useState(false);
  const stay = (): void => setAsking(false);
  return (
    <>
      <Button variant="dangerGhost" {...look} label="Sign out" onPress={() => setAsking(true)} />
      {asking && (
        <Popup
          icon="arrow-right-from-bracket"
          accent="danger"
          title="Sign out?"
          message="Your rides, places and contacts stay in your account and leave this phone. A booked ride carries on."
          onDismiss={stay}
        >
          <Button variant="danger" label="Sign out" onPress={() => void signOut()} />
          <Button variant="ghost" label="Stay signed in" onPress={stay} />
        </Popup>
      )}
    </>
  );
};

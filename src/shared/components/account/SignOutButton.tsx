import type { ReactElement } from 'react';
import { signOut } from '../../../modules/auth';
import { useConfirmDialog } from '../../hooks/useConfirmDialog';
import { Button, type ButtonProps } from '../ui';

export const SignOutButton = (
  buttonProps: Pick<ButtonProps, 'variant' | 'disabled'>,
): ReactElement => {
  const { openDialog, dialog } = useConfirmDialog({
    icon: 'arrow-right-from-bracket',
    title: 'Sign out?',
    message:
      'Your rides, places, commutes and contacts are removed from this phone but stay in your account. A booked ride is not cancelled.',
    confirmLabel: 'Sign out',
    cancelLabel: 'Stay signed in',
    onConfirmed: () => void signOut(),
  });
  return (
    <>
      <Button variant="dangerGhost" {...buttonProps} label="Sign out" onPress={openDialog} />
      {dialog}
    </>
  );
};

import type { ReactElement } from 'react';
import { useOnline } from '../../../infrastructure/connectivity';
import { formatDeletionWarning, useOpenComplaints } from '../../../modules/complaints';
import { createDeleteAccountWrite } from '../../../modules/profile';
import { Button, showToast } from '../../../shared/components/ui';
import { useConfirmDialog } from '../../../shared/hooks/useConfirmDialog';
import { useUnfinishedRideActions } from './useUnfinishedRideActions';

export const DeleteAccountButton = (): ReactElement => {
  const isOnline = useOnline();
  const { openDialog, dialog } = useConfirmDialog({
    title: 'Delete your account?',
    message:
      'Your profile, rides, complaints, saved places, commutes, trusted contacts, partner links and shared trips will be removed. This can’t be undone.',
    warning: formatDeletionWarning(useOpenComplaints()),
    confirmLabel: 'Delete everything',
    cancelLabel: 'Keep my account',
    write: createDeleteAccountWrite(showToast),
    refusalActions: useUnfinishedRideActions(),
  });
  return (
    <>
      <Button
        variant="dangerGhost"
        label="Delete account"
        disabled={!isOnline}
        onPress={openDialog}
      />
      {dialog}
    </>
  );
};

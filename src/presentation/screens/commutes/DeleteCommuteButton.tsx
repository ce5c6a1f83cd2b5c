import type { Commute } from '@kitna/core';
import type { ReactElement } from 'react';
import { createDeleteCommuteWrite } from '../../../modules/commutes';
import { IconButton } from '../../../shared/components/ui';
import { useConfirmDialog } from '../../../shared/hooks/useConfirmDialog';

interface DeleteCommuteButtonProps {
  commute: Commute;
  onDeleted: () => void;
}

export const DeleteCommuteButton = ({
  commute,
  onDeleted,
}: DeleteCommuteButtonProps): ReactElement => {
  const { openDialog, dialog } = useConfirmDialog({
    title: 'Delete this commute?',
    message: 'Its reminders stop. Your saved places and any ride that you have booked stay.',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep commute',
    write: createDeleteCommuteWrite(commute),
    onConfirmed: onDeleted,
  });
  return (
    <>
      <IconButton icon="trash-can" color="danger" label="Delete commute" onPress={openDialog} />
      {dialog}
    </>
  );
};

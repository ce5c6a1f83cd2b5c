import type { TrustedContact } from '@kitna/core';
import type { ReactElement } from 'react';
import { createDeleteContactWrite } from '../../../modules/safety';
import { IconButton } from '../../../shared/components/ui';
import { useConfirmDialog } from '../../../shared/hooks/useConfirmDialog';

interface DeleteContactButtonProps {
  contact: TrustedContact;
  onDeleted: () => void;
}

export const DeleteContactButton = ({
  contact,
  onDeleted,
}: DeleteContactButtonProps): ReactElement => {
  const { openDialog, dialog } = useConfirmDialog({
    title: `Delete ${contact.name}?`,
    message: 'Your SOS and trip texts will no longer be addressed to them.',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep contact',
    write: createDeleteContactWrite(contact),
    onConfirmed: onDeleted,
  });
  return (
    <>
      <IconButton icon="trash-can" color="danger" label="Delete contact" onPress={openDialog} />
      {dialog}
    </>
  );
};

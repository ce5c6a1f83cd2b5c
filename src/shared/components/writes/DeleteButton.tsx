import type { ReactElement } from 'react';
import type { Write } from '../../../infrastructure/writes';
import { useConfirmDialog } from '../../hooks/useConfirmDialog';
import { IconButton } from '../ui';
import type { ConfirmOptions } from './ConfirmDialog';

interface DeleteButtonProps extends Pick<ConfirmOptions, 'title' | 'message' | 'warning'> {
  /** Completes the labels "Delete …" and "Keep …". */
  itemName: string;
  write: Write;
  onDeleted: () => void;
}

/** A header button that asks for confirmation and then runs `write`. */
export const DeleteButton = ({
  itemName,
  onDeleted,
  ...options
}: DeleteButtonProps): ReactElement => {
  const { openDialog, dialog } = useConfirmDialog({
    ...options,
    confirmLabel: 'Delete',
    cancelLabel: `Keep ${itemName}`,
    onConfirmed: onDeleted,
  });
  return (
    <>
      <IconButton
        icon="trash-can"
        color="danger"
        label={`Delete ${itemName}`}
        onPress={openDialog}
      />
      {dialog}
    </>
  );
};

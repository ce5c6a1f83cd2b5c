import { usesPlace, type SavedPlace } from '@kitna/core';
import type { ReactElement } from 'react';
import { formatPlaceInUse, useResolvedCommutes } from '../../../modules/commutes';
import { createDeletePlaceWrite } from '../../../modules/places';
import { IconButton } from '../../../shared/components/ui';
import { useConfirmDialog } from '../../../shared/hooks/useConfirmDialog';

interface DeletePlaceButtonProps {
  place: SavedPlace;
  onDeleted: () => void;
}

export const DeletePlaceButton = ({ place, onDeleted }: DeletePlaceButtonProps): ReactElement => {
  const commutes = useResolvedCommutes().filter(commute => usesPlace(commute, place.id));
  const { openDialog, dialog } = useConfirmDialog({
    title: `Delete ${place.label}?`,
    message: place.address,
    warning: formatPlaceInUse(commutes),
    confirmLabel: 'Delete',
    cancelLabel: 'Keep place',
    write: createDeletePlaceWrite(place),
    onConfirmed: onDeleted,
  });
  return (
    <>
      <IconButton icon="trash-can" color="danger" label="Delete place" onPress={openDialog} />
      {dialog}
    </>
  );
};

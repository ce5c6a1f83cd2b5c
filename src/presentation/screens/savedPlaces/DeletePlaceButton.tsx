import type { SavedPlace } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { deletePlace } from '../../../modules/places';
import { IconButton } from '../../../shared/components/ui';
import { RemovalPopup } from '../../../shared/components/account/RemovalPopup';

interface DeletePlaceButtonProps {
  place: SavedPlace;
  onDeleted: () => void;
}

export const DeletePlaceButton = ({ place, onDeleted }: DeletePlaceButtonProps): ReactElement => {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can"
        color="danger"
        label="Delete place"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <RemovalPopup
          title={`Delete ${place.label}?`}
          message={place.address}
          removeLabel="Delete"
          keepLabel="Keep place"
          remove={() => deletePlace(place).then(onDeleted)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

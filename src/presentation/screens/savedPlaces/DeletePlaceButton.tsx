import type { SavedPlace } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { errorWords } from '../../../infrastructure/failures';
import { deletePlace } from '../../../modules/places';
import { Button, IconButton, Popup, showToast } from '../../../shared/components';

interface DeletePlaceButtonProps {
  place: SavedPlace;
  onDeleted: () => void;
}

export const DeletePlaceButton = ({ place, onDeleted }: DeletePlaceButtonProps): ReactElement => {
  const [step, setStep] = useState<'asking' | 'deleting'>();
  const close = (): void => setStep(undefined);
  const remove = (): void => {
    setStep('deleting');
    void deletePlace(place)
      .then(onDeleted, (error: unknown) => showToast(errorWords(error)))
      .finally(close);
  };
  return (
    <>
      <IconButton
        icon="trash-can"
        color="danger"
        label="Delete place"
        onPress={() => setStep('asking')}
      />
      {step && (
        <Popup
          icon="trash-can"
          accent="danger"
          title={`Delete ${place.label}?`}
          message={place.address}
          onDismiss={close}
        >
          <Button variant="danger" label="Delete" busy={step === 'deleting'} onPress={remove} />
          <Button variant="ghost" label="Keep it" disabled={step === 'deleting'} onPress={close} />
        </Popup>
      )}
    </>
  );
};

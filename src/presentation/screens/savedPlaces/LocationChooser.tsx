import type { Point, Stop } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { useRiderArea } from '../../../modules/trip';
import {
  IconButton,
  Screen,
  StopLine,
  StopsCard,
  useBackButton,
} from '../../../shared/components/ui';
import { PinPicker } from '../../../shared/components/places/PinPicker';
import { PlaceInput } from '../../../shared/components/placeSearch/PlaceInput';
import { PlaceResults } from '../../../shared/components/placeSearch/PlaceResults';
import { SearchLayout } from '../../../shared/components/placeSearch/SearchLayout';
import { RecentPicks } from '../../../shared/components/placeSearch/KnownPlaces';

interface LocationChooserProps {
  current?: Stop;
  /** Never an approximate place: the rider checks its pin first. */
  onChoose: (stop: Stop) => void;
  onCancel: () => void;
}

export const LocationChooser = ({
  current,
  onChoose,
  onCancel,
}: LocationChooserProps): ReactElement => {
  const area = useRiderArea();
  const [typed, setTyped] = useState('');
  const [pin, setPin] = useState<{ title: string; start?: Stop | Point }>();
  const stepBack = (): void => (pin ? setPin(undefined) : onCancel());
  const openPinPicker = (): void => setPin({ title: 'Pin on map', start: current ?? area });
  const choose = (stop: Stop): void =>
    stop.approx ? setPin({ title: 'Check the pin', start: stop }) : onChoose(stop);

  useBackButton(stepBack);

  if (pin) {
    return (
      <PinPicker
        {...pin}
        confirmLabel="Confirm location"
        onConfirm={onChoose}
        onCancel={stepBack}
      />
    );
  }
  const field = (
    <StopLine end="pickup">
      <PlaceInput
        aria-label="Search for a place"
        placeholder="Search for a place"
        value={typed}
        onChangeText={setTyped}
      />
    </StopLine>
  );
  return (
    <Screen
      title="Choose location"
      leading={<IconButton icon="arrow-left" label="Back" onPress={stepBack} />}
    >
      <SearchLayout fields={<StopsCard pickup={field} />} onPin={openPinPicker}>
        <RecentPicks typed={typed} onChoose={choose} />
        <PlaceResults typed={typed} near={area} onChoose={choose} onPin={openPinPicker} />
      </SearchLayout>
    </Screen>
  );
};

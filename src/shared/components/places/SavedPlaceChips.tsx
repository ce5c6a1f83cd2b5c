import { stopAtSavedPlace, type Stop } from '@kitna/core';
import type { ReactNode } from 'react';
import { useSavedPlaces } from '../../../modules/places';
import { Chip } from '../ui';
import { SAVED_ICONS } from './placeIcons';

/** For a `ChipRow`. */
export const SavedPlaceChips = ({ onChoose }: { onChoose: (stop: Stop) => void }): ReactNode =>
  useSavedPlaces()?.map(place => (
    <Chip
      key={place.id}
      icon={SAVED_ICONS[place.kind]}
      label={place.label}
      onPress={() => onChoose(stopAtSavedPlace(place))}
    />
  ));

import type { Stop } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOnline } from '../../../infrastructure/connectivity';
import {
  canAddCustomPlace,
  getUnsavedKinds,
  PLACE_KIND_NAMES,
  useSavedPlaces,
} from '../../../modules/places';
import { SAVED_ICONS } from '../../../shared/components/places/placeIcons';
import { SavedPlaceChips } from '../../../shared/components/places/SavedPlaceChips';
import { Chip, ChipRow } from '../../../shared/components/ui';
import type { RootNavigation } from '../../../shared/navigation/params';

export const PlaceShortcuts = ({ onChoose }: { onChoose: (drop: Stop) => void }): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const places = useSavedPlaces();
  const isOnline = useOnline();
  return (
    <ChipRow>
      <SavedPlaceChips onChoose={onChoose} />
      {isOnline &&
        places &&
        getUnsavedKinds(places).map(kind => (
          <Chip
            key={kind}
            icon={SAVED_ICONS[kind]}
            label={`Add ${PLACE_KIND_NAMES[kind]}`}
            onPress={() => navigation.navigate('SavedPlace', { kind })}
          />
        ))}
      {isOnline && canAddCustomPlace(places ?? []) && (
        <Chip
          icon="plus"
          aria-label="Add a place"
          onPress={() => navigation.navigate('SavedPlace', {})}
        />
      )}
    </ChipRow>
  );
};

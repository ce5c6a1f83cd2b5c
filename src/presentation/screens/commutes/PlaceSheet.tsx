import type { SavedPlace } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PLACE_KIND_NAMES, canAddCustomPlace, getUnsavedKinds } from '../../../modules/places';
import { SAVED_ICONS } from '../../../shared/components/places/placeIcons';
import { Button, Halo, Icon, ListRow, Sheet } from '../../../shared/components/ui';
import type { RootNavigation } from '../../../shared/navigation/params';

interface PlaceSheetProps {
  title: string;
  places: SavedPlace[];
  selectedId: string;
  onSelect: (placeId: string) => void;
  onClose: () => void;
}

/** It is hidden while the rider adds a place, and then shows again with that place listed. */
export const PlaceSheet = ({
  title,
  places,
  selectedId,
  onSelect,
  onClose,
}: PlaceSheetProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const addPlace = (kind?: SavedPlace['kind']): void =>
    navigation.navigate('SavedPlace', { kind, isForCommute: true });
  const selectPlace = (placeId: string): void => {
    onClose();
    onSelect(placeId);
  };
  return (
    <Sheet
      title={title}
      footer={
        canAddCustomPlace(places) && (
          <Button variant="outline" icon="plus" label="Add a place" onPress={addPlace} />
        )
      }
      onDismiss={onClose}
    >
      <View>
        {places.map(({ id, kind, label, address }) => (
          <ListRow
            key={id}
            role="radio"
            aria-checked={id === selectedId}
            aria-label={`${label}, ${address}`}
            leading={<Halo icon={SAVED_ICONS[kind]} accent="primary" />}
            title={label}
            subtitle={address}
            trailing={id === selectedId && <Icon name="check" color="primary" />}
            onPress={() => selectPlace(id)}
          />
        ))}
        {getUnsavedKinds(places).map(kind => (
          <ListRow
            key={kind}
            icon={SAVED_ICONS[kind]}
            title={`Add ${PLACE_KIND_NAMES[kind]}`}
            titleColor="primary"
            onPress={() => addPlace(kind)}
          />
        ))}
      </View>
    </Sheet>
  );
};

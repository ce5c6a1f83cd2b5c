import type { SavedPlace } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../../infrastructure/connectivity';
import {
  canAddCustomPlace,
  getUnsavedKinds,
  PLACE_KIND_NAMES,
  PLACE_LIMIT_MESSAGE,
  useLoadMorePlaces,
  useSavedPlaces,
  useSavedPlacesStatus,
} from '../../../modules/places';
import { NotLoaded } from '../../../shared/components/connection/NotLoaded';
import { OfflineBanner } from '../../../shared/components/connection/OfflineBanner';
import { SAVED_ICONS } from '../../../shared/components/places/placeIcons';
import {
  Button,
  Halo,
  Icon,
  InlineEmptyState,
  ListRow,
  Screen,
} from '../../../shared/components/ui';
import { AddButton } from '../../../shared/components/writes/AddButton';
import { MenuButton } from '../../../shared/navigation/HeaderButtons';
import type { RootNavigation, RootParams } from '../../../shared/navigation/params';

interface PlacesProps {
  places: SavedPlace[];
  open: (form: RootParams['SavedPlace']) => void;
}

const Places = ({ places, open }: PlacesProps): ReactElement => {
  const isOnline = useOnline();
  if (places.length === 0) {
    return (
      <InlineEmptyState
        icon="bookmark"
        title="No saved places yet"
        message="Save Home and Work, and your commute is one tap away."
      />
    );
  }
  return (
    <View>
      {places.map(place => (
        <ListRow
          key={place.id}
          divided
          leading={<Halo icon={SAVED_ICONS[place.kind]} accent="primary" />}
          title={place.label}
          subtitle={place.address}
          aria-label={`Edit ${place.label}, ${place.address}`}
          trailing={<Icon name="pen" size={13} color="secondary" />}
          onPress={() => open({ place })}
        />
      ))}
      {getUnsavedKinds(places).map(kind => (
        <ListRow
          key={kind}
          divided
          icon={SAVED_ICONS[kind]}
          title={`Add ${PLACE_KIND_NAMES[kind]}`}
          titleColor={isOnline ? 'primary' : 'secondary'}
          disabled={!isOnline}
          onPress={() => open({ kind })}
        />
      ))}
    </View>
  );
};

export const SavedPlacesScreen = (): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const places = useSavedPlaces();
  const status = useSavedPlacesStatus();
  const isOnline = useOnline();
  const loadMore = useLoadMorePlaces();
  const open = (form: RootParams['SavedPlace']): void => navigation.navigate('SavedPlace', form);
  const footer = (
    <AddButton
      icon="plus"
      label="Add a place"
      canAdd={canAddCustomPlace(places ?? [])}
      limitMessage={PLACE_LIMIT_MESSAGE}
      onPress={() => open({})}
    />
  );
  return (
    <Screen scrolls title="Saved places" leading={<MenuButton />} footer={footer}>
      <OfflineBanner status={status} consequence="You can see your places, but not change them." />
      {places ? (
        <Places places={places} open={open} />
      ) : (
        <NotLoaded what="your places" status={status} />
      )}
      {loadMore && (
        <Button
          variant="outline"
          label="Show more places"
          disabled={!isOnline}
          onPress={loadMore}
        />
      )}
    </Screen>
  );
};

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../../infrastructure/connectivity';
import {
  PLACE_KIND_NAMES,
  unsavedKinds,
  useSavedPlaces,
  useSavedPlacesInterrupted,
} from '../../../modules/places';
import {
  Button,
  EmptyState,
  Halo,
  Icon,
  ListRow,
  Screen,
  SkeletonRows,
} from '../../../shared/components';
import { OfflineBanner } from '../../parts/OfflineBanner';
import { SAVED_ICONS } from '../../parts/placeIcons';
import { MenuButton } from '../../routes/HeaderButtons';
import type { RootNavigation, RootParams } from '../../routes/params';

const NotLoaded = (): ReactElement => {
  const online = useOnline();
  const interrupted = useSavedPlacesInterrupted();
  return online && !interrupted ? (
    <SkeletonRows label="Loading your places" count={3} />
  ) : (
    <EmptyState
      icon="plug-circle-xmark"
      accent="warning"
      title="We couldn’t load your places"
      message="Check your connection. They will appear as soon as we can reach Kitna."
    />
  );
};

const Places = ({ open }: { open: (form: RootParams['SavedPlace']) => void }): ReactElement => {
  const places = useSavedPlaces();
  if (!places) return <NotLoaded />;
  if (places.length === 0) {
    return (
      <EmptyState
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
      {unsavedKinds(places).map(kind => (
        <ListRow
          key={kind}
          divided
          icon={SAVED_ICONS[kind]}
          title={`Add ${PLACE_KIND_NAMES[kind]}`}
          titleColor="primary"
          onPress={() => open({ kind })}
        />
      ))}
    </View>
  );
};

export const SavedPlacesScreen = (): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const open = (form: RootParams['SavedPlace']): void => navigation.navigate('SavedPlace', form);
  return (
    <Screen
      scrolls
      title="Saved places"
      leading={<MenuButton />}
      footer={<Button icon="plus" label="Add a place" onPress={() => open({})} />}
    >
      <OfflineBanner consequence="You can see your places, but not change them." />
      <Places open={open} />
    </Screen>
  );
};

import type { City, RideType, Stop } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../../infrastructure/connectivity';
import {
  canAddCustomPlace,
  getUnsavedKinds,
  PLACE_KIND_NAMES,
  useSavedPlaces,
} from '../../../modules/places';
import { usePickup, type StopEnd } from '../../../modules/trip';
import { SAVED_ICONS } from '../../../shared/components/places/placeIcons';
import { SavedPlaceChips } from '../../../shared/components/places/SavedPlaceChips';
import { STOP_END_TEXT, StopButton } from '../../../shared/components/trip/StopButton';
import { Button, Chip, ChipRow, StopLine, StopsCard, Text } from '../../../shared/components/ui';
import type { RootNavigation } from '../../../shared/navigation/params';
import { useOpenCompare } from '../../../shared/navigation/useOpenCompare';
import { LikelyTripRow } from './LikelyTripRow';
import { RideTypeTabs } from './RideTypeTabs';

const PlaceShortcuts = ({ onChoose }: { onChoose: (drop: Stop) => void }): ReactElement => {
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

export const Planner = ({ rideType, city }: { rideType: RideType; city?: City }): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const openCompare = useOpenCompare();
  const pickup = usePickup();
  const rental = rideType === 'rental';

  const search = (end: StopEnd, drop?: Stop): void =>
    navigation.navigate('Search', { end, trip: { rideType, drop } });
  const goTo = (drop?: Stop): void =>
    pickup.stop ? openCompare({ rideType, pickup: pickup.stop, drop }) : search('pickup', drop);

  return (
    <>
      <RideTypeTabs value={rideType} city={city} />
      <StopsCard
        pickup={<StopButton end="pickup" {...pickup} onPress={() => search('pickup')} />}
        drop={
          <StopLine
            end="drop"
            onPress={() => search('drop')}
            trailing={
              rental && (
                <Text variant="small" color="secondary" maxFontSizeMultiplier={1.3}>
                  Optional
                </Text>
              )
            }
          >
            <Text variant="heading">{STOP_END_TEXT.drop.prompt}</Text>
          </StopLine>
        }
      />
      {rental ? (
        <Button label="Compare rentals" onPress={() => goTo()} />
      ) : (
        <View>
          <PlaceShortcuts onChoose={goTo} />
          <LikelyTripRow />
        </View>
      )}
    </>
  );
};

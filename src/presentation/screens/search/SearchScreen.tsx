import type { Stop } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { addRecentPick } from '../../../modules/places';
import { useFreshPickup, useRiderArea, useStopsDraft, type Stops } from '../../../modules/trip';
import { PinPicker } from '../../../shared/components/places/PinPicker';
import { SavedPlaceChips } from '../../../shared/components/places/SavedPlaceChips';
import {
  MatchingSavedPlaces,
  RecentPicks,
} from '../../../shared/components/placeSearch/KnownPlaces';
import { PlaceResults } from '../../../shared/components/placeSearch/PlaceResults';
import { SearchLayout } from '../../../shared/components/placeSearch/SearchLayout';
import { Button, Halo, ListRow, Screen } from '../../../shared/components/ui';
import { BackButton } from '../../../shared/navigation/HeaderButtons';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { useIsScreenVisible } from '../../../shared/navigation/useIsScreenVisible';
import { useOpenCompare } from '../../../shared/navigation/useOpenCompare';
import { StopFields } from './StopFields';

export const SearchScreen = ({ navigation, route }: RootScreenProps<'Search'>): ReactElement => {
  const { trip } = route.params;
  const openCompare = useOpenCompare();
  const area = useRiderArea();
  const draft = useStopsDraft(trip);
  const { stops } = draft;
  const [end, setEnd] = useState(route.params.end);
  const [typed, setTyped] = useState({ pickup: '', drop: '' });
  const [pinning, setPinning] = useState(false);

  useFreshPickup(useIsScreenVisible());

  // A rental has `rentalPackage` once it is being compared.
  const isDropOptional = trip.rentalPackage !== undefined;
  const needsDrop = !stops.drop && !isDropOptional;

  /** Opens Compare if the trip is complete, and otherwise asks for the missing stop or goes back. */
  const submitStops = ({ pickup, drop }: Stops): void => {
    if (pickup && (drop || isDropOptional)) return openCompare({ ...trip, pickup, drop });
    if (!drop && route.params.end === 'pickup') return navigation.goBack();
    setEnd(drop ? 'pickup' : 'drop');
    setTyped({ ...typed, [end]: '' });
    setPinning(false);
  };
  const choose = (stop: Stop): void => submitStops(draft.set(end, stop));
  const chooseAndRemember = (stop: Stop): void => {
    choose(stop);
    addRecentPick(stop);
  };
  const selectCurrentLocation = async (): Promise<void> => {
    if (!(await draft.returnToGps())) return;
    if (needsDrop) submitStops({});
    else setEnd('drop');
  };
  const openPinPicker = (): void => setPinning(true);
  const swap = (): void => {
    setEnd(draft.swap().pickup ? 'drop' : 'pickup');
    setTyped({ pickup: typed.drop, drop: typed.pickup });
  };

  if (pinning) {
    return (
      <PinPicker
        title={`Pin your ${end}`}
        start={stops[end] ?? area}
        confirmLabel={`Confirm ${end}`}
        onConfirm={chooseAndRemember}
        onCancel={() => setPinning(false)}
      />
    );
  }

  const list = { typed: typed[end], from: stops.pickup };

  return (
    <Screen
      title={`Set ${end}`}
      leading={<BackButton />}
      footer={
        stops.pickup &&
        !needsDrop &&
        !list.typed && <Button label="Compare fares" onPress={() => submitStops(stops)} />
      }
    >
      <SearchLayout
        fields={
          <StopFields
            stops={stops}
            locating={draft.locating}
            editing={end}
            typed={list.typed}
            onType={text => setTyped({ ...typed, [end]: text })}
            onEdit={setEnd}
            onSwap={swap}
          />
        }
        onPin={openPinPicker}
        chips={<SavedPlaceChips onChoose={choose} />}
      >
        {end === 'pickup' && !list.typed && (
          <ListRow
            divided
            leading={<Halo icon="location-crosshairs" accent="primary" />}
            title="Use current location"
            titleColor="primary"
            onPress={() => void selectCurrentLocation()}
          />
        )}
        {end === 'drop' && isDropOptional && stops.drop && !list.typed && (
          <ListRow
            divided
            icon="xmark"
            title="Clear drop"
            onPress={() => submitStops({ pickup: stops.pickup })}
          />
        )}
        <MatchingSavedPlaces {...list} onChoose={choose} />
        <RecentPicks {...list} onChoose={chooseAndRemember} />
        <PlaceResults
          {...list}
          near={stops.pickup ?? stops.drop ?? area}
          onPin={openPinPicker}
          onChoose={chooseAndRemember}
        />
      </SearchLayout>
    </Screen>
  );
};

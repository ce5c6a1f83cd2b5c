import { countTerminalChoices, stopAt, type FoundPlace } from '@kitna/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getPlaceKindIcon } from '../places/placeIcons';
import { SectionLabel } from '../ui';
import { PlaceRow, type PlaceListProps } from './PlaceRow';

interface FoundPlacesProps extends PlaceListProps {
  places: FoundPlace[];
  isSearching: boolean;
}

/** The results of a search. When they begin with an airport's terminals, it asks which one. */
export const FoundPlaces = ({ places, isSearching, ...list }: FoundPlacesProps): ReactElement => {
  const terminalCount = countTerminalChoices(places);
  const rows = places.map(place => (
    <PlaceRow
      key={[place.name, place.kind, place.lat, place.lng].join()}
      {...list}
      stop={stopAt(place)}
      icon={getPlaceKindIcon(place.kind)}
      // A pasted location is named after its surroundings, so none of its name was typed.
      typed={place.kind === 'pin' ? '' : list.typed}
    />
  ));
  return (
    <View role="group" aria-label="Search results" aria-busy={isSearching}>
      {terminalCount > 0 && <SectionLabel>Which terminal?</SectionLabel>}
      {rows.slice(0, terminalCount)}
      {terminalCount > 0 && terminalCount < rows.length && (
        <SectionLabel>Other places</SectionLabel>
      )}
      {rows.slice(terminalCount)}
    </View>
  );
};

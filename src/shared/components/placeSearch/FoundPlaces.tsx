import { countTerminalChoices, stopAt, type FoundPlace } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { getPlaceKindIcon } from '../places/placeIcons';
import { SectionLabel } from '../ui';
import { PlaceRow, type PlaceListProps } from './PlaceRow';

interface FoundPlacesProps extends PlaceListProps {
  places: FoundPlace[];
  isSearching: boolean;
}

const Heading = ({ text }: { text: string }): ReactElement => (
  <View style={styles.heading}>
    <SectionLabel>{text}</SectionLabel>
  </View>
);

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
      {terminalCount > 0 && <Heading text="Which terminal?" />}
      {rows.slice(0, terminalCount)}
      {terminalCount > 0 && terminalCount < rows.length && <Heading text="Other places" />}
      {rows.slice(terminalCount)}
    </View>
  );
};

const styles = StyleSheet.create({ heading: { paddingTop: space.md } });

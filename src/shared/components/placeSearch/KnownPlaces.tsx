import { stopAtSavedPlace, stopTitle, normalizeLine, type Stop } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  clearRecentPicks,
  isSearchable,
  useRecentPicks,
  useSavedPlaces,
} from '../../../modules/places';
import { Button, SectionLabel } from '../ui';
import { space } from '../../theme';
import { SAVED_ICONS } from '../places/placeIcons';
import { PlaceRow, type PlaceListProps } from './PlaceRow';

const hasWordWithPrefix = (stop: Stop, typed: string): boolean =>
  ` ${stopTitle(stop)}`.toLowerCase().includes(` ${normalizeLine(typed)}`.toLowerCase());

/** Saved places whose label is being typed. Before typing, their chips stand for them. */
export const MatchingSavedPlaces = (list: PlaceListProps): ReactElement | null => {
  const matching = useSavedPlaces()?.filter(place =>
    hasWordWithPrefix(stopAtSavedPlace(place), list.typed),
  );
  if (!list.typed.trim() || !matching?.length) return null;
  return (
    <View role="group" aria-label="Saved places">
      {matching.map(place => (
        <PlaceRow
          key={place.id}
          stop={stopAtSavedPlace(place)}
          icon={SAVED_ICONS[place.kind]}
          {...list}
        />
      ))}
    </View>
  );
};

/** Shown until there is enough text to search for. */
export const RecentPicks = (list: PlaceListProps): ReactElement | null => {
  const picks = useRecentPicks().filter(pick => hasWordWithPrefix(pick, list.typed));
  if (isSearchable(list.typed) || picks.length === 0) return null;
  return (
    <View>
      <View style={styles.heading}>
        <SectionLabel>Recent</SectionLabel>
        <Button
          compact
          variant="ghost"
          label="Clear"
          aria-label="Clear recent places"
          onPress={clearRecentPicks}
        />
      </View>
      <View role="group" aria-label="Recent places">
        {picks.map(pick => (
          <PlaceRow
            key={[pick.name, pick.lat, pick.lng].join()}
            stop={pick}
            icon="clock-rotate-left"
            {...list}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.sm,
  },
});

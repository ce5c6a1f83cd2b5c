import { MIN_SEARCH_LENGTH, stopAt, type Point } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../../infrastructure/connectivity';
import { getFailureMessage } from '../../../infrastructure/failures';
import { usePlaceSearch } from '../../../modules/places';
import { Banner, Notice, SkeletonRows, Text } from '../ui';
import { space } from '../../theme';
import { OfflineBanner } from '../connection/OfflineBanner';
import { getPlaceKindIcon } from '../places/placeIcons';
import { PlaceRow, type PlaceListProps } from './PlaceRow';

interface PlaceResultsProps extends PlaceListProps {
  /** Nearer places rank higher. */
  near?: Point;
}

/** Searches for what is typed, and shows whatever comes of it. */
export const PlaceResults = ({ near, ...list }: PlaceResultsProps): ReactElement => {
  const online = useOnline();
  const { status, answer, retry } = usePlaceSearch(list.typed, near);

  if (!online) return <OfflineBanner consequence="Search is off until you reconnect." />;
  if (status === 'too_short') {
    return (
      <Text variant="small" color="secondary" centred style={styles.note}>
        {`Type ${MIN_SEARCH_LENGTH} or more letters of an area, landmark, station or PIN code.`}
      </Text>
    );
  }
  if (answer?.places.length) {
    return (
      <View role="group" aria-label="Search results" aria-busy={status === 'searching'}>
        {answer.places.map(place => (
          <PlaceRow
            key={[place.name, place.kind, place.lat, place.lng].join()}
            stop={stopAt(place)}
            icon={getPlaceKindIcon(place.kind)}
            {...list}
          />
        ))}
      </View>
    );
  }
  if (status === 'searching') return <SkeletonRows label="Searching" />;
  if (answer?.failure) {
    return (
      <Banner
        icon="triangle-exclamation"
        message={getFailureMessage(answer.failure)}
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  return (
    <View style={styles.note} aria-live="polite">
      <Notice
        icon="magnifying-glass"
        title="No places found"
        message="Try a nearby landmark or the PIN code, or use Pin on map."
      />
    </View>
  );
};

const styles = StyleSheet.create({ note: { padding: space.lg } });

import { MIN_SEARCH_LENGTH, type Point } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../../infrastructure/connectivity';
import { getFailureMessage } from '../../../infrastructure/failures';
import { usePlaceSearch } from '../../../modules/places';
import { Banner, Button, Notice, SkeletonRows, Text } from '../ui';
import { space } from '../../theme';
import { OfflineBanner } from '../connection/OfflineBanner';
import { FoundPlaces } from './FoundPlaces';
import type { PlaceListProps } from './PlaceRow';

interface PlaceResultsProps extends PlaceListProps {
  /** Nearer places rank higher. */
  near?: Point;
  onPin: () => void;
}

/** Searches for what is typed, and shows whatever comes of it. */
export const PlaceResults = ({ near, onPin, ...list }: PlaceResultsProps): ReactElement => {
  const online = useOnline();
  const { status, answer, retry } = usePlaceSearch(list.typed, near);

  if (!online) return <OfflineBanner consequence="Search is off until you reconnect." />;
  if (status === 'too_short') {
    return (
      <Text variant="small" color="secondary" centred style={styles.note}>
        {`Type ${MIN_SEARCH_LENGTH} or more letters of an area, landmark, station or PIN code, or paste an address or a map link.`}
      </Text>
    );
  }
  if (answer?.places.length) {
    return (
      <>
        {answer.hint ? <Banner icon="link-slash" message={answer.hint} /> : null}
        <FoundPlaces {...list} places={answer.places} isSearching={status === 'searching'} />
      </>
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
        message={answer?.hint ?? 'Try the area, a nearby landmark or the PIN code.'}
      >
        <Button variant="outline" icon="map-pin" label="Drop a pin" onPress={onPin} />
      </Notice>
    </View>
  );
};

const styles = StyleSheet.create({ note: { padding: space.lg } });

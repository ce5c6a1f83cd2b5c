import type { Ride } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../infrastructure/failures';
import { rateRide } from '../../../modules/rides';
import { FieldError, Icon, Text, Touchable } from '../ui';
import { size, space } from '../../theme';

const STARS = [1, 2, 3, 4, 5];

interface Tap {
  stars?: number;
  saving?: boolean;
  failure?: string;
}

/** A tap saves the rating, so leaving the screen loses nothing. */
export const RideRating = ({ ride }: { ride: Ride }): ReactElement => {
  const [tap, setTap] = useState<Tap>({});
  const shown = tap.stars ?? ride.rating ?? 0;

  const rate = (stars: number): void => {
    setTap({ stars, saving: true });
    rateRide(ride.id, stars).then(
      () => setTap({ stars }),
      (error: unknown) =>
        setTap({ failure: `Your rating wasn’t saved. ${getErrorMessage(error)}` }),
    );
  };

  return (
    <View style={styles.rating}>
      <Text variant="strong" centred>
        How was your ride with {ride.partnerName}?
      </Text>
      <View role="radiogroup" aria-label="Your rating" style={styles.stars}>
        {STARS.map(stars => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={stars === 1 ? '1 star' : `${stars} stars`}
            aria-checked={stars === shown}
            disabled={tap.saving}
            onPress={() => rate(stars)}
            style={styles.star}
          >
            <Icon name="star" size={30} color={stars <= shown ? 'yellow' : 'disabled'} />
          </Touchable>
        ))}
      </View>
      <FieldError>{tap.failure}</FieldError>
      {tap.stars && !tap.saving ? (
        <Text variant="small" color="secondary" aria-live="polite">
          Thanks for rating
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  rating: { alignItems: 'center', gap: space.xs, paddingTop: space.sm },
  stars: { flexDirection: 'row', gap: space.xs },
  star: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});

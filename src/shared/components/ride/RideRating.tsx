import type { Ride } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { runWrite, type WriteOutcome } from '../../../infrastructure/writes';
import { createRatingWrite } from '../../../modules/rides';
import { size, space } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

const STARS = [1, 2, 3, 4, 5];

/** A tap saves the rating. A failure is shown over the screen, so that it outlasts a tap on Done. */
export const RideRating = ({ ride }: { ride: Ride }): ReactElement => {
  const [status, setStatus] = useState<'pending' | WriteOutcome['status']>();
  const [tappedStars, setTappedStars] = useState(0);
  const shownStars = status === 'pending' || status === 'done' ? tappedStars : (ride.rating ?? 0);

  const saveRating = (stars: number): void => {
    setTappedStars(stars);
    setStatus('pending');
    void runWrite(createRatingWrite(ride.id, stars)).then(outcome => setStatus(outcome.status));
  };

  return (
    <View style={styles.rating}>
      <Text variant="strong" centred aria-live="polite">
        {status === 'done'
          ? `Thanks for rating ${ride.partnerName}`
          : `How was your ride with ${ride.partnerName}?`}
      </Text>
      <View role="radiogroup" aria-label="Your rating" style={styles.stars}>
        {STARS.map(stars => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={stars === 1 ? '1 star' : `${stars} stars`}
            aria-checked={stars === shownStars}
            disabled={status === 'pending'}
            onPress={() => saveRating(stars)}
            style={styles.star}
          >
            <Icon name="star" size={30} color={stars <= shownStars ? 'yellow' : 'disabled'} />
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  rating: { alignItems: 'center', gap: space.xs, paddingTop: space.sm },
  stars: { flexDirection: 'row', gap: space.xs },
  star: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});

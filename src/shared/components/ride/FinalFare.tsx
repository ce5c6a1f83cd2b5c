import { formatRupees, type Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatEstimateComparison } from '../../../modules/rides';
import { space } from '../../theme';
import { Badge, Text } from '../ui';

interface FinalFareProps {
  ride: Ride;
  /** A line above the fare. */
  caption?: string;
}

/** A completed ride's fare beside its estimate, which never takes the fare's place. */
export const FinalFare = ({ ride, caption }: FinalFareProps): ReactElement => (
  <View aria-live="polite" style={styles.fare}>
    <Text variant="small" color="secondary" role="heading" centred>
      Ride completed
    </Text>
    {caption ? (
      <Text variant="heading" centred>
        {caption}
      </Text>
    ) : null}
    {ride.fareFinal === undefined ? (
      <>
        <Text variant="title" centred>
          Final fare on its way
        </Text>
        <Text variant="small" color="secondary" centred>
          {`${ride.partnerName} has not sent it yet.\n${formatEstimateComparison(ride)}.`}
        </Text>
      </>
    ) : (
      <>
        <Text variant="hero" maxFontSizeMultiplier={1.3}>
          {formatRupees(ride.fareFinal)}
        </Text>
        <Badge
          label={formatEstimateComparison(ride)}
          accent={ride.fareFinal > ride.fareMax ? 'warning' : 'primary'}
        />
      </>
    )}
  </View>
);

const styles = StyleSheet.create({ fare: { alignItems: 'center', gap: space.xs } });

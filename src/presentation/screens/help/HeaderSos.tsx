import { mayBeInVehicle, type Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SosButton } from '../../../shared/components/safety/SosButton';
import { space } from '../../../shared/theme';

/** Help covers the ride's own screen, so it keeps SOS in view. */
export const HeaderSos = ({ ride, now }: { ride: Ride; now: number }): ReactElement | null =>
  mayBeInVehicle(ride, now) ? (
    <View style={styles.inset}>
      <SosButton ride={ride} />
    </View>
  ) : null;

const styles = StyleSheet.create({ inset: { marginRight: space.md } });

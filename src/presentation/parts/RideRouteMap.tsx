import type { Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../shared/theme';
import { ThemedMap } from './ThemedMap';
import { tripOnMap } from './tripOnMap';

export const RideRouteMap = ({ ride }: { ride: Ride }): ReactElement => (
  <View style={styles.frame} aria-hidden>
    <ThemedMap {...tripOnMap(ride)} still />
  </View>
);

const styles = StyleSheet.create({
  frame: { height: 190, borderRadius: radius.control, overflow: 'hidden' },
});

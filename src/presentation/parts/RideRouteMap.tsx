import type { Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../shared/theme';
import { ThemedMap } from './ThemedMap';
import { tripOnMap } from './tripOnMap';

export const RideRouteMap = ({
  ride,
  height = 190,
}: {
  ride: Ride;
  height?: number;
}): ReactElement => (
  <View style={[styles.frame, { height }]} aria-hidden>
    <ThemedMap {...tripOnMap(ride)} still />
  </View>
);

const styles = StyleSheet.create({
  frame: { borderRadius: radius.control, overflow: 'hidden' },
});

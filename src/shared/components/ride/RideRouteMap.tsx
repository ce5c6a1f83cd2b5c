import type { Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme';
import { ThemedMap } from '../map/ThemedMap';
import { getTripMapProps } from '../map/getTripMapProps';

export const RideRouteMap = ({
  ride,
  height = 190,
}: {
  ride: Ride;
  height?: number;
}): ReactElement => (
  <View style={[styles.frame, { height }]} aria-hidden>
    <ThemedMap {...getTripMapProps(ride)} still />
  </View>
);

const styles = StyleSheet.create({
  frame: { borderRadius: radius.control, overflow: 'hidden' },
});

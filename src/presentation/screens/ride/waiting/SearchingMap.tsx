import type { Point } from '@kitna/core';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { MapViewProps } from '../../../../infrastructure/mapView';
import { radius, useTheme } from '../../../../shared/theme';
import { ThemedMap } from '../../../parts/ThemedMap';

const RING_SIZES = [240, 164, 92];
const BREATH_MS = 1400;

interface SearchingMapProps extends Pick<MapViewProps, 'padding'> {
  pickup: Point;
}

/** Rings breathe around the pickup; Reanimated holds them still under reduced motion. */
export const SearchingMap = ({ pickup, padding }: SearchingMapProps): ReactElement => {
  const { colors } = useTheme();
  const scale = useSharedValue(0.8);
  const breathing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withRepeat(withTiming(1, { duration: BREATH_MS }), -1, true)), [scale]);

  const { lat, lng } = pickup;
  return (
    <>
      <ThemedMap
        still
        focus={[pickup]}
        markers={[{ id: 'pickup', kind: 'pickup', lat, lng }]}
        padding={padding}
      />
      <Animated.View style={[styles.rings, padding, breathing]}>
        {RING_SIZES.map(size => (
          <View
            key={size}
            style={[styles.ring, { width: size, height: size, backgroundColor: colors.primary }]}
          />
        ))}
      </Animated.View>
    </>
  );
};

const styles = StyleSheet.create({
  rings: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  ring: { position: 'absolute', borderRadius: radius.round, opacity: 0.12 },
});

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

const RING_SIZES = [240, 164, 92];
const PULSE_DURATION_MS = 1400;

/** Pulses around the map's centre. Reanimated skips the animation under reduced motion. */
export const SearchRings = ({ padding }: Pick<MapViewProps, 'padding'>): ReactElement => {
  const { colors } = useTheme();
  const scale = useSharedValue(0.8);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(
    () => scale.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true)),
    [scale],
  );

  return (
    <Animated.View style={[styles.rings, padding, pulseStyle]}>
      {RING_SIZES.map(size => (
        <View
          key={size}
          style={[styles.ring, { width: size, height: size, backgroundColor: colors.primary }]}
        />
      ))}
    </Animated.View>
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

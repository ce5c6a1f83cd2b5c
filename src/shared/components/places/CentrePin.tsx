import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { floatingShadow, radius, space, useTheme } from '../../theme';

const HEAD_SIZE = 30;
const SPOT_SIZE = 6;

/** Overlays a map, with its tip at the map's centre. */
export const CentrePin = ({ lifted }: { lifted: boolean }): ReactElement => {
  const { colors } = useTheme();
  return (
    <View style={styles.overlay} aria-hidden>
      <View style={[styles.spot, { backgroundColor: colors.text }]}>
        <View style={[styles.pin, lifted && styles.lifted]}>
          <View
            style={[
              styles.head,
              { borderColor: colors.primary, backgroundColor: colors.background },
            ]}
          />
          <View style={[styles.stem, { backgroundColor: colors.text }]} />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  spot: { width: SPOT_SIZE, height: SPOT_SIZE, alignItems: 'center', borderRadius: radius.round },
  pin: { position: 'absolute', bottom: SPOT_SIZE / 2, width: HEAD_SIZE, alignItems: 'center' },
  lifted: { transform: [{ translateY: -space.md }] },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    borderWidth: 10,
    borderRadius: radius.round,
    boxShadow: floatingShadow,
  },
  stem: { width: 2, height: space.lg },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { floatingShadow, radius, space, useTheme } from '../../theme';

const HEAD = 30;
const SPOT = 6;

/** Stands over a map, with its point on the map's centre. */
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
  spot: { width: SPOT, height: SPOT, alignItems: 'center', borderRadius: radius.round },
  pin: { position: 'absolute', bottom: SPOT / 2, width: HEAD, alignItems: 'center' },
  lifted: { transform: [{ translateY: -space.md }] },
  head: {
    width: HEAD,
    height: HEAD,
    borderWidth: 10,
    borderRadius: radius.round,
    boxShadow: floatingShadow,
  },
  stem: { width: 2, height: space.lg },
});

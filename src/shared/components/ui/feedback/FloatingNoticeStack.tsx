import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../../theme';

/** Lists notices over any screen, under the header, so that they cover neither SOS nor each other. */
export const FloatingNoticeStack = ({ children }: PropsWithChildren): ReactElement => {
  const top = useSafeAreaInsets().top + size.touch + space.edge;
  return <View style={[styles.stack, { top }]}>{children}</View>;
};

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});

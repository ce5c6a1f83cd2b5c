import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Accent } from '../../../theme';
import { Icon } from './Icon';

interface HaloProps {
  size?: number;
  /** Grey without one. */
  accent?: Accent;
  icon?: string;
  children?: ReactNode;
}

/** A tinted disc around an icon or a picture. */
export const Halo = ({ size = 40, accent, icon, children }: HaloProps): ReactElement => {
  const { colors } = useTheme();
  const backgroundColor = accent ? colors[`${accent}Tint`] : colors.raised;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {icon ? <Icon name={icon} size={size * 0.38} color={accent ?? 'secondary'} /> : children}
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
});

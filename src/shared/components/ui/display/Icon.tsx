import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme, type ColorName } from '../../../theme';

export interface IconProps {
  /** A FontAwesome 6 name. */
  name: string;
  size?: number;
  color?: ColorName;
  /** Gives every glyph the same width, so that the labels in a list line up. */
  fixedWidth?: boolean;
}

/** A small icon grows with the text beside it, up to this scale and `MAX_SCALED_SIZE` points. */
const MAX_FONT_SCALE = 1.6;
const MAX_SCALED_SIZE = 22;

/** Decoration: the control around it carries the label. */
export const Icon = ({ name, size = 16, color = 'text', fixedWidth }: IconProps): ReactElement => {
  const { colors } = useTheme();
  const maxScale = Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_SIZE / size));
  return (
    <FontAwesome6
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling
      maxFontSizeMultiplier={maxScale}
      solid
      aria-hidden
      style={fixedWidth && styles.fixedWidth}
    />
  );
};

const styles = StyleSheet.create({
  // The widest glyph at `MAX_SCALED_SIZE` fits, because Android clips text that is too wide.
  fixedWidth: { width: 28, marginHorizontal: -4, textAlign: 'center' },
});

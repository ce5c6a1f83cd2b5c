import { Text as KittenText } from '@ui-kitten/components';
import { memo, type ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import {
  maxFontScale,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centred?: boolean;
}

/** Memoized because UI Kitten recomputes its themed style on every render. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  centred,
  style,
  children,
  'aria-live': live,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <KittenText
      maxFontSizeMultiplier={maxFontScale.content}
      // React Native reads `aria-live` on a view, and not on text.
      accessibilityLiveRegion={live === 'off' ? 'none' : live}
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        centred && { textAlign: 'center' },
        style,
      ]}
    >
      {children as string}
    </KittenText>
  );
});

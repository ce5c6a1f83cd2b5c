import { Text as KittenText } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type ColorName, type TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centred?: boolean;
}

export const Text = ({
  variant = 'body',
  color = 'text',
  centred,
  style,
  children,
  ...props
}: TextProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <KittenText
      maxFontSizeMultiplier={2}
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
};

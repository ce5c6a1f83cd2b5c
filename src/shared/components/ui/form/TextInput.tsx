import type { ComponentPropsWithRef, ReactElement } from 'react';
import { StyleSheet, TextInput as NativeTextInput } from 'react-native';
import { fonts, maxFontScale, useTheme } from '../../../theme';

/** React Native's input with the theme's font, colours and keyboard. */
export const TextInput = ({
  style,
  ...props
}: ComponentPropsWithRef<typeof NativeTextInput>): ReactElement => {
  const { colors, dark } = useTheme();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={maxFontScale.content}
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
};

const styles = StyleSheet.create({
  input: { fontFamily: fonts.regular, outlineStyle: 'solid', outlineWidth: 0 },
});

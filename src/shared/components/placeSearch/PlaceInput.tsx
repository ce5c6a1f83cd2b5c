import { MAX_SEARCH_LENGTH } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fonts, size, typography, useTheme } from '../../theme';

/** For a `StopLine`. It takes the keyboard as it appears. */
export const PlaceInput = (props: TextInputProps): ReactElement => {
  const { colors, dark } = useTheme();
  return (
    <TextInput
      autoFocus
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      clearButtonMode="while-editing"
      maxLength={MAX_SEARCH_LENGTH}
      maxFontSizeMultiplier={2}
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      {...props}
      style={[styles.input, { color: colors.text }]}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    minHeight: size.touch,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

import { MAX_SEARCH_LENGTH } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { size, typography } from '../../theme';
import { TextInput } from '../ui';

/** For a `StopLine`. It takes the keyboard as it appears. */
export const PlaceInput = (props: TextInputProps): ReactElement => (
  <TextInput
    autoFocus
    autoCorrect={false}
    autoComplete="off"
    enterKeyHint="search"
    clearButtonMode="while-editing"
    maxLength={MAX_SEARCH_LENGTH}
    {...props}
    style={styles.input}
  />
);

const styles = StyleSheet.create({
  input: { minHeight: size.touch, padding: 0, fontSize: typography.body.fontSize },
});

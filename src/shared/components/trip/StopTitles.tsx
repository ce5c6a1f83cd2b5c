import { getDistinctStopTitles, stopTitle, type Trip } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Text, type TextProps } from '../ui';

interface StopTitlesProps extends Pick<TextProps, 'variant' | 'maxFontSizeMultiplier'> {
  trip: Trip;
}

/** "Home → Work". The drop wraps to a line of its own before either title is truncated. */
export const StopTitles = ({
  trip: { pickup, drop },
  ...textProps
}: StopTitlesProps): ReactElement => {
  const [pickupTitle, dropTitle] = drop ? getDistinctStopTitles(pickup, drop) : [stopTitle(pickup)];
  return (
    <View style={styles.titles}>
      <Text {...textProps} numberOfLines={1} style={styles.title}>
        {pickupTitle}
      </Text>
      {dropTitle ? (
        <Text {...textProps} numberOfLines={1} style={styles.title}>
          {`→ ${dropTitle}`}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  titles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  title: { maxWidth: '100%' },
});

import {
  formatDistance,
  metresBetween,
  splitByMatch,
  stopDetail,
  stopTitle,
  type Point,
  type Stop,
} from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, Text } from '../ui';
import { fonts } from '../../theme';
import { useLargeText } from '../../hooks/useLargeText';

const APPROXIMATE_MARK = 'Approx.';

export interface PlaceListProps {
  typed: string;
  /** Where distances are measured from. */
  from?: Point;
  onChoose: (stop: Stop) => void;
}

interface PlaceRowProps extends PlaceListProps {
  stop: Stop;
  icon: string;
}

export const PlaceRow = ({ stop, icon, typed, from, onChoose }: PlaceRowProps): ReactElement => {
  const largeText = useLargeText();
  const title = stopTitle(stop);
  const detail = stopDetail(stop);
  const distance = from && formatDistance(metresBetween(from, stop));
  return (
    <ListRow
      divided
      icon={largeText ? undefined : icon}
      aria-label={[title, detail, distance, stop.approx && APPROXIMATE_MARK]
        .filter(Boolean)
        .join(', ')}
      title={splitByMatch(title, typed).map(({ text, matched }, index) => (
        <Text key={index} variant="label" style={matched && styles.matched}>
          {text}
        </Text>
      ))}
      subtitle={detail}
      trailing={
        <View style={styles.trailing}>
          {distance ? (
            <Text variant="small" color="secondary" maxFontSizeMultiplier={1.3}>
              {distance}
            </Text>
          ) : null}
          {stop.approx ? (
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
              {APPROXIMATE_MARK}
            </Text>
          ) : null}
        </View>
      }
      onPress={() => onChoose(stop)}
    />
  );
};

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end' },
  matched: { fontFamily: fonts.bold },
});

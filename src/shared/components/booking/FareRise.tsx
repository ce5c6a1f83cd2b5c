import { formatFare, type Fare } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../ui';
import { fonts, space } from '../../theme';

export const FareRise = ({ from, to }: { from: Fare; to: Fare }): ReactElement => (
  <View
    accessible
    role="group"
    aria-label={`Was ${formatFare(from)}, now ${formatFare(to)}`}
    style={styles.row}
  >
    <Text variant="heading" color="secondary" style={styles.old}>
      {formatFare(from)}
    </Text>
    <Icon name="arrow-right" size={13} color="secondary" />
    <Text variant="title">{formatFare(to)}</Text>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.md,
    marginBottom: space.md,
  },
  old: { fontFamily: fonts.regular, textDecorationLine: 'line-through' },
});

import { Layout } from '@ui-kitten/components';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../../theme';

interface SkeletonRowsProps {
  /** What is loading, for a screen reader. */
  label: string;
  count?: number;
  rowHeight?: number;
}

/** Memoized, because a list of quotes changes `count` each time a partner answers. */
const SkeletonRow = memo(function SkeletonRow({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { height, borderColor: colors.line }]}>
      <Layout level="2" style={styles.picture} />
      <View style={styles.lines}>
        <Layout level="2" style={[styles.line, styles.long]} />
        <Layout level="2" style={[styles.line, styles.short]} />
      </View>
      <Layout level="2" style={[styles.line, styles.figure]} />
    </View>
  );
});

export const SkeletonRows = ({
  label,
  count = 4,
  rowHeight = 62,
}: SkeletonRowsProps): ReactElement => (
  <View accessible role="progressbar" aria-label={label}>
    {Array.from({ length: count }, (_, index) => (
      <SkeletonRow key={index} height={rowHeight} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderBottomWidth: 1 },
  picture: { width: 60, height: 32, borderRadius: radius.badge },
  lines: { flex: 1, gap: space.sm },
  line: { height: 12, borderRadius: radius.badge },
  long: { width: '65%' },
  short: { width: '45%' },
  figure: { width: 64, height: 18 },
});

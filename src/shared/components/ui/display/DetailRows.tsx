import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../../hooks/useLargeText';
import { radius, space, useTheme } from '../../../theme';
import { Text } from './Text';

export interface DetailRow {
  label: string;
  value: string;
}

/** Returns a row for each label that has a value. */
export const toDetailRows = (valuesByLabel: Record<string, string | undefined>): DetailRow[] =>
  Object.entries(valuesByLabel).flatMap(([label, value]) => (value ? { label, value } : []));

/** Each value is beside its label. At large font scales, a value that does not fit moves below it. */
export const DetailRows = ({ rows }: { rows: DetailRow[] }): ReactElement => {
  const canWrap = useLargeText();
  return (
    <View style={styles.rows}>
      {rows.map(({ label, value }, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.row, canWrap && styles.wrappingRow]}
        >
          <Text variant="small" color="secondary" style={!canWrap && styles.label}>
            {label}
          </Text>
          <Text variant="smallStrong" selectable style={!canWrap && styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
};

export const DetailsCard = ({
  title,
  rows,
}: {
  title?: string;
  rows: DetailRow[];
}): ReactElement => {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { borderColor: colors.line }]}>
      {title ? (
        <Text variant="strong" role="heading">
          {title}
        </Text>
      ) : null}
      <DetailRows rows={rows} />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  rows: { gap: 6 },
  row: { flexDirection: 'row', columnGap: space.md },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  label: { maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
});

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

/** Each value is beside its label, or below it at large font scales. */
export const DetailRows = ({ rows }: { rows: DetailRow[] }): ReactElement => {
  const isStacked = useLargeText();
  return (
    <View style={styles.rows}>
      {rows.map(({ label, value }, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={!isStacked && styles.row}
        >
          <Text variant="small" color="secondary" style={!isStacked && styles.label}>
            {label}
          </Text>
          <Text variant="smallStrong" selectable style={!isStacked && styles.value}>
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
  row: { flexDirection: 'row', gap: space.md },
  label: { maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
});

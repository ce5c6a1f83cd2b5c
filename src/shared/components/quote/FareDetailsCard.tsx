import type { OfferFacts } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { radius, size, space, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { getFareDetailRows } from './fareDetailRows';

interface FareDetailsCardProps {
  /** A quote, or a ride for what was booked. */
  offer: Pick<OfferFacts, 'details'>;
  title?: string;
  isInitiallyExpanded?: boolean;
}

/** The breakup and terms that a partner states for a fare, under a header that collapses them. */
export const FareDetailsCard = ({
  offer,
  title = 'Fare details',
  isInitiallyExpanded = true,
}: FareDetailsCardProps): ReactElement => {
  const { colors } = useTheme();
  const isStacked = useLargeText();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View style={[styles.card, { borderColor: colors.line }]}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={12} color="secondary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.rows}>
          {getFareDetailRows(offer.details).map(({ label, value }, index) => (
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
              <Text variant="smallStrong" style={!isStacked && styles.value}>
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, borderWidth: 1, borderRadius: radius.control },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch },
  title: { flex: 1 },
  rows: { gap: 6, marginTop: -space.xs, paddingBottom: space.md },
  row: { flexDirection: 'row', gap: space.md },
  label: { maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
});

import type { OfferFacts } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, useTheme } from '../../theme';
import { DetailRows, Icon, Text, Touchable } from '../ui';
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
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const rows = getFareDetailRows(offer.details);
  const breakupRowCount = offer.details?.breakup?.length ?? 0;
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
          {breakupRowCount > 0 && (
            <View style={[styles.breakup, { borderColor: colors.line }]}>
              <DetailRows rows={rows.slice(0, breakupRowCount)} />
            </View>
          )}
          <DetailRows rows={rows.slice(breakupRowCount)} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, borderWidth: 1, borderRadius: radius.control },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch },
  title: { flex: 1, marginVertical: space.md },
  breakup: { marginBottom: space.sm, paddingBottom: space.sm, borderBottomWidth: 1 },
  rows: { marginTop: -space.xs, paddingBottom: space.md },
});

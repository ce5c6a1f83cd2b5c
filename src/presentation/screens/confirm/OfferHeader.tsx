import { SECOND_MS, formatArrival, formatFare } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerTime } from '../../../infrastructure/clock';
import { useOnline } from '../../../infrastructure/connectivity';
import type { Draft } from '../../../modules/booking';
import { PartnerMark, PartnerVehicle } from '../../../shared/components/quote/PartnerMark';
import { VehicleSummary } from '../../../shared/components/quote/VehicleSummary';
import { Badge, Text } from '../../../shared/components/ui';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useNarrowScreen } from '../../../shared/hooks/useNarrowScreen';
import { space } from '../../../shared/theme';

const ARRIVAL_UPDATE_INTERVAL_MS = 15 * SECOND_MS;

export const OfferHeader = ({ draft, stale }: { draft: Draft; stale: boolean }): ReactElement => {
  const { trip, quote, problem } = draft;
  const now = useServerTime(ARRIVAL_UPDATE_INTERVAL_MS);
  const isStacked = useLargeText();
  const isNarrow = useNarrowScreen();
  const staleCaption = useOnline() && !problem ? 'Refreshing…' : 'Out of date';
  const caption = stale ? staleCaption : formatArrival(trip, quote, now);
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <View style={[styles.row, !isStacked && styles.fill]}>
        {isNarrow || isStacked ? (
          <PartnerMark partnerId={quote.partnerId} partnerName={quote.partnerName} size={28} />
        ) : (
          <PartnerVehicle offer={quote} />
        )}
        <View style={styles.fill}>
          <Text variant="heading" role="heading" numberOfLines={2}>
            {quote.partnerName}
          </Text>
          <VehicleSummary offer={quote} color="secondary" />
        </View>
      </View>
      <View style={isStacked ? styles.stackedFare : styles.fare}>
        <Text variant="fare" color={stale ? 'secondary' : 'text'} aria-live="polite">
          {formatFare(quote)}
        </Text>
        {quote.surge && <Badge icon="bolt" label="Surge" accent="warning" />}
        {quote.isFixedFare && <Badge label="Fixed fare" accent="primary" />}
        {caption && (
          <Text variant="caption" color="secondary" style={!isStacked && styles.caption}>
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stack: { gap: space.xs },
  fill: { flex: 1 },
  fare: { alignItems: 'flex-end', gap: 2, maxWidth: '45%' },
  stackedFare: { alignItems: 'flex-start', gap: 2 },
  caption: { textAlign: 'right' },
});

import { formatFare } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../../infrastructure/connectivity';
import type { Draft } from '../../../modules/booking';
import { Badge, Text, VehiclePicture } from '../../../shared/components/ui';
import { space } from '../../../shared/theme';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useShortScreen } from '../../../shared/hooks/useShortScreen';
import { Countdown } from '../../../shared/components/ride/Countdown';
import { VehicleSummary } from '../../../shared/components/quote/VehicleSummary';

const REFRESHING = 'Refreshing…';

export const OfferHeader = ({ draft, stale }: { draft: Draft; stale: boolean }): ReactElement => {
  const { quote, problem } = draft;
  const refreshing = useOnline() && !problem;
  const largeText = useLargeText();
  const cramped = useShortScreen() || largeText;
  return (
    <View style={[styles.row, largeText && styles.stacked]}>
      {cramped ? null : <VehiclePicture kind={quote.vehicleKind} />}
      <View style={!largeText && styles.offer}>
        <Text variant="heading" role="heading" numberOfLines={2}>
          {quote.partnerName}
        </Text>
        <VehicleSummary offer={quote} color="secondary" />
      </View>
      <View style={largeText ? styles.stacked : styles.fare}>
        <Text variant="title" color={stale ? 'secondary' : 'text'} aria-live="polite">
          {formatFare(quote)}
        </Text>
        {quote.surge && <Badge icon="bolt" label="Surge" accent="warning" />}
        {stale ? (
          <Text variant="caption" color="secondary">
            {refreshing ? REFRESHING : 'Out of date'}
          </Text>
        ) : (
          <Countdown until={quote.expiresAt} label="Refreshes in" overLabel={REFRESHING} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.md },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  offer: { flex: 1 },
  fare: { alignItems: 'flex-end', maxWidth: '55%' },
});

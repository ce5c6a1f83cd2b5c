import type { Offer } from '@kitna/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatEta } from '../../../modules/quotes';
import { useNarrowScreen } from '../../hooks/useNarrowScreen';
import type { ColorName } from '../../theme';
import { Icon, Text } from '../ui';

interface VehicleSummaryProps {
  offer: Pick<Offer, 'vehicleClass' | 'seats' | 'etaMin'>;
  color?: ColorName;
}

/** The class, seats and pickup time, each only if stated: "Mini · 4 seats · 10 min away". */
export const VehicleSummary = memo(function VehicleSummary({
  offer: { vehicleClass, seats, etaMin },
  color,
}: VehicleSummaryProps): ReactElement {
  const textProps = { variant: useNarrowScreen() ? 'caption' : 'small', color } as const;
  const etaSuffix = etaMin === undefined ? '' : ` · ${formatEta(etaMin)}`;
  if (seats === undefined) return <Text {...textProps}>{vehicleClass + etaSuffix}</Text>;
  return (
    <View style={styles.line}>
      <Text {...textProps}>{`${vehicleClass} ·`}</Text>
      <View role="img" aria-label={seats === 1 ? '1 seat' : `${seats} seats`} style={styles.seats}>
        <Icon name="user" size={10} color={color} />
        <Text {...textProps} aria-hidden>
          {etaMin === undefined ? String(seats) : `${seats} ·`}
        </Text>
      </View>
      {etaMin !== undefined && <Text {...textProps}>{formatEta(etaMin)}</Text>}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  seats: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});

import { isPriced, VEHICLE_KINDS, type RideType, type VehicleKind } from '@kitna/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Comparison } from '../../../modules/quotes';
import { Chip, ChipRow } from '../../../shared/components';
import { KIND_NAMES } from './quoteWords';

const CARS: VehicleKind[] = ['mini', 'sedan', 'suv'];

/** Shown before any fare has come, so that the list does not jump when the first one does. */
const EXPECTED_KINDS: Record<RideType, VehicleKind[]> = {
  cab: CARS,
  rental: CARS,
  outstation: CARS,
  auto: ['auto'],
  bus: ['bus'],
};

interface KindFilterProps {
  comparison: Comparison;
  kind: VehicleKind | undefined;
  onChange: (kind: VehicleKind | undefined) => void;
}

export const KindFilter = ({
  comparison,
  kind,
  onChange,
}: KindFilterProps): ReactElement | null => {
  const quoted = comparison.quotes.filter(isPriced).map(quote => quote.vehicleKind);
  const present = new Set([...EXPECTED_KINDS[comparison.trip.rideType], ...quoted]);
  if (present.size < 2) return null;
  return (
    <View role="radiogroup" aria-label="Vehicle">
      <ChipRow>
        <Chip label="All" selected={!kind} onPress={() => onChange(undefined)} />
        {VEHICLE_KINDS.filter(option => present.has(option)).map(option => (
          <Chip
            key={option}
            label={KIND_NAMES[option]}
            selected={option === kind}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipRow>
    </View>
  );
};

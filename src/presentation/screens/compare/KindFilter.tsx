import { isPriced, VEHICLE_KINDS, type RideType, type VehicleKind } from '@kitna/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useComparison, type Comparison } from '../../../modules/quotes';
import { Chip, ChipRow } from '../../../shared/components/ui';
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

const selectVehicleKinds = ({ trip, quotes }: Comparison): VehicleKind[] => {
  const quotedKinds = quotes.filter(isPriced).map(quote => quote.vehicleKind);
  const availableKinds = new Set([...EXPECTED_KINDS[trip.rideType], ...quotedKinds]);
  return VEHICLE_KINDS.filter(kind => availableKinds.has(kind));
};

interface KindFilterProps {
  kind: VehicleKind | undefined;
  onChange: (kind: VehicleKind | undefined) => void;
}

export const KindFilter = memo(function KindFilter({
  kind,
  onChange,
}: KindFilterProps): ReactElement | null {
  const options = useComparison(selectVehicleKinds) ?? [];
  if (options.length < 2) return null;
  return (
    <View role="radiogroup" aria-label="Vehicle">
      <ChipRow>
        <Chip label="All" selected={!kind} onPress={() => onChange(undefined)} />
        {options.map(option => (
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
});

import {
  VEHICLE_KINDS_BY_RIDE_TYPE,
  getApplicableFilters,
  isPriced,
  type Quote,
  type QuoteFilters,
  type RideType,
} from '@kitna/core';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  VEHICLE_KIND_NAMES,
  clearFilters,
  updateFilters,
  useQuoteFilters,
} from '../../../modules/quotes';
import { Button, Chip, Sheet, SwitchRow, Text } from '../../../shared/components/ui';
import { space } from '../../../shared/theme';

interface FilterOption {
  value: string | number;
  label: string;
}

const SEAT_OPTIONS: FilterOption[] = [{ value: 5, label: '5 or more' }];
const COMMON_PAYMENT_METHODS = ['Cash', 'UPI'];

/** The common methods, then the wallets that `quotes` take, by name. */
const listPaymentOptions = (quotes: Quote[], rideType: RideType): FilterOption[] => {
  const quotedMethods = new Set(
    quotes
      .filter(isPriced)
      .filter(quote => quote.rideType === rideType)
      .flatMap(quote => quote.paymentMethods),
  );
  const methods = new Set([...COMMON_PAYMENT_METHODS, ...[...quotedMethods].sort()]);
  return [...methods].map(method => ({ value: method, label: method }));
};

interface FilterGroupProps {
  label: string;
  name: keyof QuoteFilters;
  options: FilterOption[];
  value: FilterOption['value'] | undefined;
}

const FilterGroup = memo(function FilterGroup({
  label,
  name,
  options,
  value,
}: FilterGroupProps): ReactElement {
  // A remembered wallet stays visible on a trip where no partner takes it.
  const isListed = value === undefined || options.some(option => option.value === value);
  const choices = [
    { value: undefined, label: 'Any' },
    ...options,
    ...(isListed ? [] : [{ value, label: String(value) }]),
  ];
  return (
    <View>
      <Text variant="smallStrong" color="secondary">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {choices.map(choice => (
          <Chip
            key={choice.value ?? ''}
            label={choice.label}
            selected={choice.value === value}
            onPress={() => updateFilters({ [name]: choice.value })}
          />
        ))}
      </View>
    </View>
  );
});

interface FilterControlsProps {
  rideType: RideType;
  quotes: Quote[];
}

/** Reads the filters itself, because props reach a sheet's portal one render late. */
const FilterControls = memo(function FilterControls({
  rideType,
  quotes,
}: FilterControlsProps): ReactElement {
  const filters = getApplicableFilters(useQuoteFilters(), rideType);
  const paymentOptions = useMemo(() => listPaymentOptions(quotes, rideType), [quotes, rideType]);
  const vehicleOptions = useMemo(
    () =>
      VEHICLE_KINDS_BY_RIDE_TYPE[rideType].map(kind => ({
        value: kind,
        label: VEHICLE_KIND_NAMES[kind],
      })),
    [rideType],
  );
  return (
    <>
      {vehicleOptions.length > 1 && (
        <FilterGroup
          label="Vehicle"
          name="vehicleKind"
          options={vehicleOptions}
          value={filters.vehicleKind}
        />
      )}
      <FilterGroup label="Seats" name="minSeats" options={SEAT_OPTIONS} value={filters.minSeats} />
      <FilterGroup
        label="Pay with"
        name="paymentMethod"
        options={paymentOptions}
        value={filters.paymentMethod}
      />
      <SwitchRow
        label="Hide surge fares"
        value={filters.hidesSurge ?? false}
        onChange={hidesSurge => updateFilters({ hidesSurge })}
      />
    </>
  );
});

const formatShowLabel = (matchCount: number): string => {
  if (matchCount === 0) return 'No fares match';
  return matchCount === 1 ? 'Show 1 fare' : `Show ${matchCount} fares`;
};

interface FilterSheetProps extends FilterControlsProps {
  filterCount: number;
  matchCount: number;
  onClose: () => void;
}

/** Each choice applies at once, so closing the sheet in any way keeps it. */
export const FilterSheet = ({
  rideType,
  quotes,
  filterCount,
  matchCount,
  onClose,
}: FilterSheetProps): ReactElement => (
  <Sheet
    title="Filters"
    action={
      filterCount > 0 && <Button variant="ghost" compact label="Clear" onPress={clearFilters} />
    }
    footer={<Button label={formatShowLabel(matchCount)} onPress={onClose} />}
    onDismiss={onClose}
  >
    <FilterControls rideType={rideType} quotes={quotes} />
  </Sheet>
);

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});

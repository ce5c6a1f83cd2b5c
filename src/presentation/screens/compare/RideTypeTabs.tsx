import {
  RIDE_TYPE_NAMES,
  findCheapestQuote,
  formatRupees,
  type RankingOptions,
  type RideType,
} from '@kitna/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getComparedRideTypes,
  getProgress,
  selectRideType,
  useQuoteFilters,
  type CompareTarget,
  type Comparison,
} from '../../../modules/quotes';
import { Text, Touchable, VehiclePicture } from '../../../shared/components/ui';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useNarrowScreen } from '../../../shared/hooks/useNarrowScreen';
import { radius, size, space, useTheme } from '../../../shared/theme';

/** A set-aside fare is the lowest only in a list that has no other. */
const formatLowestFare = (
  comparison: Comparison,
  rideType: RideType,
  { filters, setAsidePartnerIds }: RankingOptions,
): string => {
  const { quotes } = comparison;
  const cheapest =
    findCheapestQuote(quotes, { rideType, filters, setAsidePartnerIds }) ??
    findCheapestQuote(quotes, { rideType, filters });
  if (cheapest) return `from ${formatRupees(cheapest.fareMin)}`;
  if (getProgress(comparison, rideType).isLoading) return 'Asking…';
  return findCheapestQuote(quotes, { rideType }) ? 'No match' : 'No fares';
};

interface TabProps {
  rideType: RideType;
  caption: string;
  isSelected: boolean;
}

const Tab = memo(function Tab({ rideType, caption, isSelected }: TabProps): ReactElement {
  const { colors } = useTheme();
  const hasPicture = !useLargeText();
  const isNarrow = useNarrowScreen();
  const colorStyle = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.primaryTint }
    : { borderColor: colors.line };
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => selectRideType(rideType)}
      style={[styles.tab, isNarrow && styles.narrowTab, colorStyle]}
    >
      {hasPicture && (
        <VehiclePicture kind={rideType === 'auto' ? 'auto' : 'sedan'} width={isNarrow ? 38 : 50} />
      )}
      <View style={styles.fill}>
        <Text variant="strong" color={isSelected ? 'primary' : 'text'}>
          {RIDE_TYPE_NAMES[rideType]}
        </Text>
        <Text variant="small">{caption}</Text>
      </View>
    </Touchable>
  );
});

interface RideTypeTabsProps {
  target: CompareTarget;
  comparison: Comparison;
}

/** Cab and Auto with their lowest fares. Other ride types have no tabs. */
export const RideTypeTabs = ({
  target: { trip, setAsidePartnerIds },
  comparison,
}: RideTypeTabsProps): ReactElement | null => {
  const filters = useQuoteFilters();
  const rideTypes = getComparedRideTypes(trip);
  if (rideTypes.length < 2) return null;
  return (
    <View role="tablist" style={styles.tabs}>
      {rideTypes.map(rideType => (
        <Tab
          key={rideType}
          rideType={rideType}
          caption={formatLowestFare(comparison, rideType, { filters, setAsidePartnerIds })}
          isSelected={rideType === trip.rideType}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: space.sm },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: size.button,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  narrowTab: { gap: 6, paddingHorizontal: 6 },
  fill: { flex: 1 },
});

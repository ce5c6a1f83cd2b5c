import { findTripMismatch, isPriced, withStopsSwapped } from '@kitna/core';
import { useEffect, type ReactElement } from 'react';
import { useOnline } from '../../../infrastructure/connectivity';
import { useCoverage } from '../../../modules/catalog';
import {
  isComparisonLoading,
  refreshFares,
  useCompareTarget,
  useComparison,
  type CompareTarget,
} from '../../../modules/quotes';
import { IconButton, Screen } from '../../../shared/components/ui';
import { BackButton } from '../../../shared/navigation/HeaderButtons';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { Fares } from './Fares';
import { NoFares } from './NoFares';
import { MismatchNotice, UnservedPickupNotice } from './TripNotices';
import { TripTermsBanner } from './TripTermsBanner';
import { TripTitle } from './TripTitle';

/** Subscribes separately from the screen, so that a quotes chunk does not re-render the header. */
const ComparisonResults = ({ target }: { target: CompareTarget }): ReactElement | null => {
  const { trip } = target;
  const comparison = useComparison(trip);
  const { isUnserved } = useCoverage(trip.pickup);
  const canResend = useOnline() && comparison?.failure === 'offline';
  useEffect(() => {
    if (canResend) refreshFares();
  }, [canResend]);

  const mismatch = findTripMismatch(trip);
  // No other ride type can be booked from an unserved pickup, so none is offered.
  if (isUnserved && (mismatch || comparison?.failure === 'too_far'))
    return <UnservedPickupNotice trip={trip} />;
  if (mismatch) return <MismatchNotice trip={trip} mismatch={mismatch} />;
  if (!comparison) return null;
  if (isComparisonLoading(comparison) || comparison.quotes.some(isPriced))
    return <Fares target={target} comparison={comparison} />;
  return (
    <>
      <TripTermsBanner trip={trip} />
      <NoFares trip={trip} comparison={comparison} />
    </>
  );
};

export const CompareScreen = ({ navigation }: RootScreenProps<'Compare'>): ReactElement | null => {
  const target = useCompareTarget();
  if (!target) return null;
  const { trip } = target;
  const swapStops = (): void => refreshFares(withStopsSwapped(trip));
  const changeStops = (): void =>
    navigation.navigate('Search', { end: trip.drop ? 'drop' : 'pickup', trip });
  return (
    <Screen
      title={<TripTitle trip={trip} onPress={changeStops} />}
      leading={<BackButton />}
      trailing={
        trip.drop && (
          <IconButton
            icon="arrow-right-arrow-left"
            label="Swap pickup and drop"
            color="secondary"
            onPress={swapStops}
          />
        )
      }
    >
      <ComparisonResults target={target} />
    </Screen>
  );
};

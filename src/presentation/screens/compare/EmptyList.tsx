import {
  RIDE_TYPE_NAMES,
  formatRupees,
  getExtraRideTypes,
  type PricedQuote,
  type RideType,
} from '@kitna/core';
import type { ReactElement } from 'react';
import { clearFilters, selectRideType } from '../../../modules/quotes';
import { Button, EmptyState } from '../../../shared/components/ui';

const getLowerCaseName = (rideType: RideType): string => RIDE_TYPE_NAMES[rideType].toLowerCase();

interface EmptyListProps {
  rideType: RideType;
  /** The cheapest quote without the filters. */
  hiddenQuote: PricedQuote | undefined;
}

/** A list with no fare to show, in a comparison that has some behind a filter or the other tab. */
export const EmptyList = ({ rideType, hiddenQuote }: EmptyListProps): ReactElement => {
  if (hiddenQuote) {
    return (
      <EmptyState
        icon="sliders"
        haloSize={72}
        title="No fares match your filters"
        message={`Without them, fares start at ${formatRupees(hiddenQuote.fareMin)}.`}
      >
        <Button label="Clear filters" onPress={clearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      vehicle={rideType === 'auto' ? 'auto' : 'sedan'}
      haloSize={72}
      title={`No ${getLowerCaseName(rideType)} fares`}
      message="No partner sent one."
    >
      {getExtraRideTypes(rideType).map(otherType => (
        <Button
          key={otherType}
          label={`See ${getLowerCaseName(otherType)} fares`}
          onPress={() => selectRideType(otherType)}
        />
      ))}
    </EmptyState>
  );
};

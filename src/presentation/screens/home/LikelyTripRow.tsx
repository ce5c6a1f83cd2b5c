import { RIDE_TYPE_NAMES, stopTitle, type LikelyTrip, type Trip } from '@kitna/core';
import type { ReactElement } from 'react';
import { useDueDeparture } from '../../../modules/commutes';
import { useLikelyTrip } from '../../../modules/trip';
import { Icon, ListRow } from '../../../shared/components/ui';
import { useOpenCompare } from '../../../shared/navigation/useOpenCompare';

const CONTENT_BY_REASON: Record<LikelyTrip['reason'], { icon: string; offer: string }> = {
  commute: { icon: 'route', offer: 'Compare your commute' },
  last_trip: { icon: 'clock-rotate-left', offer: 'Compare this trip again' },
};

export const LikelyTripRow = ({ scheduledAt }: Pick<Trip, 'scheduledAt'>): ReactElement | null => {
  const likely = useLikelyTrip();
  const openCompare = useOpenCompare();
  const dueDropName = useDueDeparture()?.leg.to.label;
  if (!likely) return null;
  // The due commute's card already offers this trip.
  if (!scheduledAt && dueDropName && dueDropName === likely.trip.drop?.name) return null;

  const { pickup, drop, rideType } = likely.trip;
  const { icon, offer } = CONTENT_BY_REASON[likely.reason];
  return (
    <ListRow
      icon={icon}
      title={drop ? `${stopTitle(pickup)} to ${stopTitle(drop)}` : stopTitle(pickup)}
      subtitle={`${offer} · ${RIDE_TYPE_NAMES[rideType]}`}
      trailing={<Icon name="chevron-right" size={13} color="secondary" />}
      onPress={() => openCompare(scheduledAt ? { ...likely.trip, scheduledAt } : likely.trip)}
    />
  );
};

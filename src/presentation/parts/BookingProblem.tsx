import { clashWith, type PricedQuote, type Trip } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { serverNow } from '../../infrastructure/clock';
import { useOnline } from '../../infrastructure/connectivity';
import { failureWords, type FailureReason } from '../../infrastructure/failures';
import { useUnfinishedRides } from '../../modules/rides';
import { Banner } from '../../shared/components';
import type { RootNavigation } from '../routes/params';
import { useOpenCompare } from '../routes/useOpenCompare';
import { OfflineBanner } from './OfflineBanner';

type WayOn = 'Try again' | 'Move pin' | 'Link account' | 'View ride' | 'Compare again';

/** Whatever is not listed is about the trip or the offer, which Compare can change. */
const WAYS_ON: Partial<Record<FailureReason, WayOn>> = {
  unreachable: 'Try again',
  rate_limited: 'Try again',
  partner_unavailable: 'Try again',
  link_required: 'Link account',
  link_expired: 'Link account',
  ride_active: 'View ride',
  ride_overlaps: 'View ride',
};

const PIN_PROBLEMS: FailureReason[] = ['too_close', 'too_far', 'city_unsupported'];

interface BookingProblemProps {
  reason?: FailureReason;
  trip: Trip;
  partner: Pick<PricedQuote, 'partnerId' | 'partnerName'>;
  /** Left out where the button that failed can simply be pressed again. */
  onRetry?: () => void;
  /** The rider has gone to another screen to put it right. */
  onLeave: () => void;
  /** Given when a pin has been moved. */
  onMovePin?: () => void;
}

/** Why an offer cannot be booked just now, if it cannot, with the way on. */
export const BookingProblem = (props: BookingProblemProps): ReactElement | null => {
  const { reason, trip, partner, onRetry, onLeave, onMovePin } = props;
  const navigation = useNavigation<RootNavigation>();
  const openCompare = useOpenCompare();
  const rides = useUnfinishedRides();
  if (!useOnline()) return <OfflineBanner consequence="Booking needs a connection." />;
  if (!reason || reason === 'offline') return null;

  const actions: Record<WayOn, (() => void) | undefined> = {
    'Try again': onRetry,
    'Move pin': onMovePin,
    'Compare again': () => openCompare(trip),
    'Link account': () => {
      const { partnerId, partnerName } = partner;
      navigation.navigate('LinkPartner', { partnerId, partnerName });
      onLeave();
    },
    'View ride': () => {
      const clash = clashWith(trip, rides, serverNow());
      if (clash) navigation.push('Ride', { rideId: clash.rideId });
      onLeave();
    },
  };
  const pinned = onMovePin && PIN_PROBLEMS.includes(reason);
  const label = pinned ? 'Move pin' : (WAYS_ON[reason] ?? 'Compare again');
  const onPress = actions[label];
  return (
    <Banner
      icon="circle-exclamation"
      accent="danger"
      message={failureWords(reason)}
      action={onPress && { label, onPress }}
    />
  );
};

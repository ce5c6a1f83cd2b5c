import { findRideConflict, type PricedQuote, type Trip } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getServerTime } from '../../../infrastructure/clock';
import { useOnline } from '../../../infrastructure/connectivity';
import { getFailureMessage, type FailureReason } from '../../../infrastructure/failures';
import type { BookingFailure } from '../../../modules/booking';
import { useUnfinishedRides } from '../../../modules/rides';
import { Banner } from '../ui';
import type { RootNavigation } from '../../navigation/params';
import { OfflineBanner } from '../connection/OfflineBanner';

type RecoveryAction = 'Try again' | 'Move pin' | 'Link account' | 'View ride' | 'Compare again';

/** Any other reason concerns the trip or the offer, so its action is 'Compare again'. */
const RECOVERY_ACTIONS: Partial<Record<FailureReason, RecoveryAction>> = {
  unreachable: 'Try again',
  rate_limited: 'Try again',
  partner_unavailable: 'Try again',
  link_required: 'Link account',
  link_expired: 'Link account',
  ride_active: 'View ride',
  ride_overlaps: 'View ride',
};

const PIN_PROBLEMS: FailureReason[] = ['too_close', 'too_far', 'city_unsupported'];

const UNKNOWN_OUTCOME_MESSAGE =
  'We don’t know yet whether your ride was booked. We’re checking, and it’s safe to try again.';

export const NotBookedBanner = (): ReactElement => (
  <Banner
    icon="circle-exclamation"
    accent="danger"
    message="Your ride was not booked. You can book it again."
  />
);

interface BookingProblemProps {
  reason?: BookingFailure;
  trip: Trip;
  partner: Pick<PricedQuote, 'partnerId' | 'partnerName' | 'durationMin'>;
  /** Omit it when the rider can retry with the button that failed. */
  onRetry?: () => void;
  onCompareAgain: () => void;
  /** Called after an action has navigated to another screen. */
  onLeave: () => void;
  /** Given when a pin has been moved. */
  onMovePin?: () => void;
}

/** Shows why an offer cannot be booked, with a recovery action. Renders nothing without `reason`. */
export const BookingProblem = (props: BookingProblemProps): ReactElement | null => {
  const { reason, trip, partner, onRetry, onCompareAgain, onLeave, onMovePin } = props;
  const navigation = useNavigation<RootNavigation>();
  const rides = useUnfinishedRides();
  const isOnline = useOnline();
  if (reason === 'outcome_unknown')
    return <Banner icon="hourglass-half" message={UNKNOWN_OUTCOME_MESSAGE} />;
  if (!isOnline) return <OfflineBanner consequence="Booking needs a connection." />;
  if (!reason || reason === 'offline') return null;
  if (reason === 'not_booked') return <NotBookedBanner />;

  const actions: Record<RecoveryAction, (() => void) | undefined> = {
    'Try again': onRetry,
    'Move pin': onMovePin,
    'Compare again': onCompareAgain,
    'Link account': () => {
      const { partnerId, partnerName } = partner;
      navigation.navigate('LinkPartner', { partnerId, partnerName });
      onLeave();
    },
    'View ride': () => {
      const conflict = findRideConflict(trip, rides, getServerTime(), partner.durationMin);
      if (conflict) navigation.push('Ride', { rideId: conflict.rideId });
      onLeave();
    },
  };
  const isPinProblem = onMovePin && PIN_PROBLEMS.includes(reason);
  const label = isPinProblem ? 'Move pin' : (RECOVERY_ACTIONS[reason] ?? 'Compare again');
  const onPress = actions[label];
  return (
    <Banner
      icon="circle-exclamation"
      accent="danger"
      message={getFailureMessage(reason)}
      action={onPress && { label, onPress }}
    />
  );
};

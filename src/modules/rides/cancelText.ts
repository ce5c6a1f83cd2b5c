import { formatRupees, isUnfinished, type Ride } from '@kitna/core';
import { getFailureMessage } from '../../infrastructure/failures';
import type { CancelFailureReason, CancelFee, CancelStatus } from './types';

const FINAL_FAILURES: CancelFailureReason[] = ['trip_started', 'ride_not_found'];

export const formatCancelFee = (fee: CancelFee, partnerName: string): string => {
  if (fee === null)
    return `${partnerName} has not said whether there is a fee. They may charge one.`;
  if (fee === 0) return 'There is no cancellation fee.';
  return `${partnerName} charges ${formatRupees(fee)} to cancel.`;
};

export const formatCancelLabel = (fee: CancelFee | undefined): string =>
  fee ? `Cancel and pay ${formatRupees(fee)}` : 'Cancel ride';

export const isCancelRetryable = (reason: CancelFailureReason): boolean =>
  !FINAL_FAILURES.includes(reason);

const formatFailure = (reason: CancelFailureReason, partnerName: string): string => {
  switch (reason) {
    case 'unanswered':
    case 'partner_unavailable':
      return `${partnerName} is not answering.`;
    case 'refused':
    case 'ride_not_cancellable':
      return `${partnerName} refused.`;
    case 'trip_started':
      return 'The trip has already started.';
    case 'lost':
      return 'Your request did not get through.';
    default:
      return getFailureMessage(reason);
  }
};

const formatMessage = (status: CancelStatus, partnerName: string): string => {
  // "Try again" accepts this fee again, so the message repeats it.
  const feeSuffix = status.acceptedFee ? ` The fee is ${formatRupees(status.acceptedFee)}.` : '';
  switch (status.state) {
    case 'pending':
      return `We are still cancelling with ${partnerName}.`;
    case 'unknown':
      return `The connection dropped, so your ride may or may not be cancelled. We’ll tell you as soon as we know.${feeSuffix}`;
    case 'fee_due':
      return formatCancelFee(status.fee, partnerName);
    case 'failed': {
      const message = `We couldn’t cancel it. ${formatFailure(status.reason, partnerName)}`;
      return isCancelRetryable(status.reason) ? message + feeSuffix : message;
    }
  }
};

const TITLES: Record<CancelStatus['state'], string> = {
  pending: 'Cancelling…',
  unknown: 'We don’t know yet',
  fee_due: 'Your ride is still on',
  failed: 'Your ride is still on',
};

export const getCancelText = (
  ride: Ride,
  status: CancelStatus,
): { title: string; message: string } => ({
  title: isUnfinished(ride) ? TITLES[status.state] : 'A driver may still come',
  message: formatMessage(status, ride.partnerName),
});

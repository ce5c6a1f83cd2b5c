import type { ReactElement } from 'react';
import { usePartnerLink } from '../../../../modules/partners';
import {
  formatCancelLabel,
  isCancelRetryable,
  type CancelFee,
  type CancelStatus,
} from '../../../../modules/rides';
import { Button } from '../../../../shared/components/ui';
import { RelinkButton, type RelinkButtonProps } from './RelinkButton';

interface RetryCancelButtonProps extends RelinkButtonProps {
  status: CancelStatus;
  onCancel: (acceptedFee: CancelFee) => void;
}

/** The next step of a cancellation that has not succeeded. Renders nothing if there is none. */
export const RetryCancelButton = ({
  status,
  onCancel,
  ...relinkProps
}: RetryCancelButtonProps): ReactElement | null => {
  const link = usePartnerLink(relinkProps.ride.partnerId);
  if (status.state === 'pending') return null;
  if (status.state === 'failed') {
    if (!isCancelRetryable(status.reason)) return null;
    if (status.reason === 'link_expired' && link?.status !== 'linked')
      return <RelinkButton {...relinkProps} />;
  }
  const isFeeDue = status.state === 'fee_due';
  return (
    <Button
      variant={relinkProps.compact ? 'dangerOutline' : 'danger'}
      compact={relinkProps.compact}
      label={isFeeDue ? formatCancelLabel(status.fee) : 'Try again'}
      onPress={() => onCancel(isFeeDue ? status.fee : status.acceptedFee)}
      style={relinkProps.style}
    />
  );
};

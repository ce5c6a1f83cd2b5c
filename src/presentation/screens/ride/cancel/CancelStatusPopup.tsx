import type { Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { getCancelText, type CancelFee, type CancelStatus } from '../../../../modules/rides';
import { Button, Popup, type NoticeProps } from '../../../../shared/components/ui';
import { size, useTheme } from '../../../../shared/theme';
import { RetryCancelButton } from './RetryCancelButton';

export const CANCEL_ICONS = {
  pending: { icon: 'hourglass-half', accent: 'warning' },
  unknown: { icon: 'circle-question', accent: 'warning' },
  fee_due: { icon: 'indian-rupee-sign', accent: 'warning' },
  failed: { icon: 'circle-exclamation', accent: 'danger' },
} satisfies Record<CancelStatus['state'], Pick<NoticeProps, 'icon' | 'accent'>>;

interface CancelStatusPopupProps {
  ride: Ride;
  status: CancelStatus;
  onCancel: (acceptedFee: CancelFee) => void;
  onKeep: () => void;
  onHide: () => void;
}

/** Follows a cancellation that the rider has just confirmed. `CancelStatusCard` continues after Hide. */
export const CancelStatusPopup = ({
  ride,
  status,
  onCancel,
  onKeep,
  onHide,
}: CancelStatusPopupProps): ReactElement => {
  const { colors } = useTheme();
  // A request that has been sent cannot be withdrawn, so "Keep my ride" would be a false promise.
  const mayStillApply = status.state === 'pending' || status.state === 'unknown';
  return (
    <Popup {...CANCEL_ICONS[status.state]} {...getCancelText(ride, status)} onDismiss={onHide}>
      {status.state === 'pending' && (
        <ActivityIndicator aria-hidden color={colors.primary} style={{ height: size.button }} />
      )}
      <RetryCancelButton ride={ride} status={status} onCancel={onCancel} onNavigate={onHide} />
      <Button
        variant="ghost"
        label={mayStillApply ? 'Hide' : 'Keep my ride'}
        onPress={mayStillApply ? onHide : onKeep}
      />
    </Popup>
  );
};

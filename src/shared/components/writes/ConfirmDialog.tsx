import type { ReactElement } from 'react';
import { getFailureReason, type FailureReason } from '../../../infrastructure/failures';
import { useWrite } from '../../../infrastructure/useWrite';
import type { Write } from '../../../infrastructure/writes';
import { Banner, Button, Popup, type NoticeProps } from '../ui';

export interface ConfirmOptions extends Pick<NoticeProps, 'icon' | 'accent' | 'title' | 'message'> {
  /** A consequence that the rider may not expect, shown as a banner. */
  warning?: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Runs when the rider confirms. The dialog stays open while it is pending, and if it fails. */
  write?: Write;
  /** Called once `write` is done, or immediately if there is none. */
  onConfirmed?: () => void;
  /** Replaces the confirm button after a refusal that a retry cannot resolve. */
  refusalActions?: Partial<Record<FailureReason, { label: string; onPress: () => void }>>;
}

export const ConfirmDialog = ({
  warning,
  confirmLabel,
  cancelLabel,
  write,
  onConfirmed,
  refusalActions,
  onClose,
  ...notice
}: ConfirmOptions & { onClose: () => void }): ReactElement => {
  const { submitWrite, status, failure } = useWrite();
  const refusalAction = failure && refusalActions?.[getFailureReason(failure.error)];
  // A write that has been sent cannot be withdrawn, so `cancelLabel` would be a false promise.
  const mayStillApply = status === 'pending' || status === 'unknown';

  const handleConfirm = async (): Promise<void> => {
    if (write && (await submitWrite(write)).status !== 'done') return;
    onClose();
    onConfirmed?.();
  };
  const handleRefusalAction = (): void => {
    onClose();
    refusalAction?.onPress();
  };

  return (
    <Popup icon="trash-can" accent="danger" {...notice} onDismiss={onClose}>
      {warning && !failure ? <Banner icon="triangle-exclamation" message={warning} /> : null}
      {failure && (
        <Banner
          icon="circle-exclamation"
          accent={failure.status === 'failed' ? 'danger' : 'warning'}
          message={failure.message}
        />
      )}
      {refusalAction ? (
        <Button label={refusalAction.label} onPress={handleRefusalAction} />
      ) : (
        <Button
          variant="danger"
          label={confirmLabel}
          busy={status === 'pending'}
          onPress={() => void handleConfirm()}
        />
      )}
      <Button variant="ghost" label={mayStillApply ? 'Hide' : cancelLabel} onPress={onClose} />
    </Popup>
  );
};

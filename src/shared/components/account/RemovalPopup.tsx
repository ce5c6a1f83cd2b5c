import { useState, type ReactElement, type ReactNode } from 'react';
import {
  getFailureMessage,
  getFailureReason,
  type FailureReason,
} from '../../../infrastructure/failures';
import { Banner, Button, Popup } from '../ui';

interface RemovalPopupProps {
  icon?: string;
  title: string;
  message: string;
  removeLabel: string;
  keepLabel: string;
  remove: () => Promise<unknown>;
  onClose: () => void;
  /** What takes the button's place after a refusal that trying again would not mend. */
  waysOut?: Partial<Record<FailureReason, ReactNode>>;
}

/** Asks before something is removed, and stays open with the reason if that fails. */
export const RemovalPopup = ({
  icon = 'trash-can',
  removeLabel,
  keepLabel,
  remove,
  onClose,
  waysOut,
  ...words
}: RemovalPopupProps): ReactElement => {
  const [attempt, setAttempt] = useState<{ busy?: boolean; failure?: FailureReason }>({});
  const { busy, failure } = attempt;
  const proceed = (): void => {
    setAttempt({ busy: true });
    remove().then(onClose, (error: unknown) => setAttempt({ failure: getFailureReason(error) }));
  };
  const wayOut = failure && waysOut?.[failure];
  return (
    <Popup {...words} icon={icon} accent="danger" onDismiss={() => busy || onClose()}>
      {failure && (
        <Banner icon="circle-exclamation" accent="danger" message={getFailureMessage(failure)} />
      )}
      {wayOut ?? <Button variant="danger" label={removeLabel} busy={busy} onPress={proceed} />}
      <Button variant="ghost" label={keepLabel} disabled={busy} onPress={onClose} />
    </Popup>
  );
};

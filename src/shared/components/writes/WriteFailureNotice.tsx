import { useState, type ReactElement } from 'react';
import {
  isRetryable,
  runWrite,
  useWritesStore,
  type WriteFailure,
} from '../../../infrastructure/writes';
import { FloatingNotice, showToast } from '../ui';

/** Shows the oldest failed write whose screen has closed, until the rider retries or dismisses it. */
export const WriteFailureNotice = (): ReactElement | null => {
  const { failures, dismissFailure } = useWritesStore();
  const [retriedFailure, setRetriedFailure] = useState<WriteFailure>();
  const failure = retriedFailure ?? failures[0];
  if (!failure) return null;

  const { write, error, message } = failure;
  const retryWrite = async (): Promise<void> => {
    setRetriedFailure(failure);
    const { status } = await runWrite(write);
    setRetriedFailure(undefined);
    if (status === 'done') showToast(`${write.subject} was ${write.verb}.`);
  };
  const dismissNotice = (): void => {
    setRetriedFailure(undefined);
    dismissFailure(write.key);
  };

  const retryAction = {
    label: 'Try again',
    busy: retriedFailure !== undefined,
    onPress: () => void retryWrite(),
  };
  return (
    <FloatingNotice
      accent={failure.status === 'failed' ? 'danger' : 'warning'}
      message={message}
      action={isRetryable(error) ? retryAction : undefined}
      onDismiss={dismissNotice}
    />
  );
};

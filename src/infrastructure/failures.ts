import { REFUSALS, refusalWords, type RefusalReason } from '@kitna/core';
import { isOnline } from './connectivity';

/** `unreachable`: no clear answer came, so the server may or may not have acted. */
export type FailureReason = RefusalReason | 'offline' | 'unreachable';

class OfflineError extends Error {}

/** Offline is read-only and says so at once, where Firestore would queue a write and wait. */
export const requireOnline = (): void => {
  if (!isOnline()) throw new OfflineError();
};

export const getFailureReason = (error: unknown): FailureReason => {
  if (error instanceof OfflineError) return 'offline';
  const reason = (error as { details?: { reason?: string } } | undefined)?.details?.reason;
  return reason && reason in REFUSALS ? (reason as RefusalReason) : 'unreachable';
};

export const getFailureMessage = (reason: FailureReason): string => {
  if (reason === 'offline') return 'You’re offline. Connect and try again.';
  if (reason === 'unreachable')
    return 'We couldn’t reach Kitna. Check your connection and try again.';
  return refusalWords(reason);
};

export const getErrorMessage = (error: unknown): string =>
  getFailureMessage(getFailureReason(error));

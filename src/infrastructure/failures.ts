import { REFUSALS, refusalWords, type RefusalReason } from '@kitna/core';
import { isOnline } from './connectivity';

/** `unreachable`: there was no usable response. `isOutcomeUnknown` says if the server may have acted. */
export type FailureReason = RefusalReason | 'offline' | 'unreachable';

/** The request is certain to have changed nothing, now or later. */
export class NotAppliedError extends Error {}

class OfflineError extends NotAppliedError {}

/** The app refused a write, given the server's data. `message` is shown to the rider. */
export class ValidationError extends NotAppliedError {
  /** The form field to show `message` beside. */
  readonly field?: string;

  constructor(message: string, field?: string) {
    super(message);
    this.field = field;
  }
}

/** Throws if the phone is offline, where Firestore would otherwise queue a write. */
export const requireOnline = (): void => {
  if (!isOnline()) throw new OfflineError('The phone has no network connection.');
};

export const getFailureReason = (error: unknown): FailureReason => {
  if (error instanceof OfflineError) return 'offline';
  const reason = (error as { details?: { reason?: string } } | undefined)?.details?.reason;
  return reason && reason in REFUSALS ? (reason as RefusalReason) : 'unreachable';
};

/** Returns true if the request that threw `error` was sent and may have been, or may yet be, applied. */
export const isOutcomeUnknown = (error: unknown): boolean =>
  getFailureReason(error) === 'unreachable' && !(error instanceof NotAppliedError);

export const getFailureMessage = (reason: FailureReason): string => {
  // In the past tense, because the message can stay on screen after the phone has reconnected.
  if (reason === 'offline') return 'You were offline. Try again when you’re connected.';
  if (reason === 'unreachable')
    return 'We couldn’t reach Kitna. Check your connection and try again.';
  return refusalWords(reason);
};

export const getErrorMessage = (error: unknown): string =>
  error instanceof ValidationError ? error.message : getFailureMessage(getFailureReason(error));
